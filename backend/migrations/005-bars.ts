export default `
create table report_bars (
  target_id uuid not null,
  quarter integer not null,
  total integer not null,
  counted integer not null,
  login integer not null,
  app_crash integer not null,
  website integer not null,
  connection integer not null,
  payments integer not null,
  other integer not null,
  country_code text collate "C" not null
);
insert into report_bars
  select target_id, minute / 15, sum(total), sum(counted), sum(login), sum(app_crash),
    sum(website), sum(connection), sum(payments), sum(other), country_code
  from report_counts group by target_id, country_code, minute / 15;
alter table report_bars add primary key (target_id, country_code, quarter);
create index report_bars_by_quarter on report_bars (quarter);

alter table report_counts drop login, drop app_crash, drop website, drop connection,
  drop payments, drop other;

-- Statistics taken during one target's outage would make a country look like the better key.
alter table report_counts alter target_id set (n_distinct = 1000);
alter table report_bars alter target_id set (n_distinct = 1000);
alter table status_snapshots alter target_id set (n_distinct = 1000),
  alter country_code set (n_distinct = 50);

alter table installation add picks_revision integer not null default 0;
`;
