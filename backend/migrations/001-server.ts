export default `
create table installation (
  only_row boolean primary key default true check (only_row),
  secret text not null default gen_random_uuid()::text || gen_random_uuid()::text,
  seed_version text,
  catalog_sources jsonb not null default '[]',
  services_revision integer not null default 0,
  websites_revision integer not null default 0,
  website_count integer not null default 0,
  counts_revision integer not null default 0,
  last_sweep_at timestamptz not null default 'epoch'
);
insert into installation default values;

create table job_leases (
  name text primary key,
  due_at timestamptz not null
);
`;
