export default `
create table services (
  id uuid primary key,
  slug text collate "C" not null unique,
  name text not null,
  category text not null,
  country_codes text[] not null,
  domains text[] not null,
  aliases text[] not null,
  tier smallint not null,
  position integer not null default 2147483647,
  alerts_eligible boolean not null,
  status_page_url text,
  icon_path text,
  active boolean not null default true,
  curated boolean not null default false
);

create table websites (
  id uuid not null unique,
  rank integer,
  suggested boolean not null,
  official boolean not null default false,
  domain text collate "C",
  spelling text collate "C",
  primary key (domain) include (rank, suggested)
);
create index websites_spelling on websites (spelling) include (domain, rank)
  where suggested and spelling is not null;
create index websites_head on websites (domain) include (rank, spelling)
  where suggested and (official or rank <= 50000);

create table guide_picks (
  country_code text collate "C" not null,
  position smallint not null check (position between 1 and 5),
  category text not null,
  service_id uuid not null references services,
  primary key (country_code, position),
  unique (country_code, category)
);

create table curated_guides (
  country_code text collate "C" primary key
);
`;
