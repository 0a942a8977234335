export default `
create table reports (
  id uuid primary key,
  target_id uuid not null,
  created_at timestamptz not null,
  user_id uuid,
  counted boolean not null,
  voided boolean not null default false,
  target_type text not null,
  country_code text collate "C" not null,
  problem_type text not null,
  device_hash text collate "C",
  idempotency_key text,
  note text
);
create index reports_by_target on reports (target_id, country_code, created_at);
create index reports_with_note on reports (target_id, country_code, created_at)
  where note is not null;
create index reports_by_device on reports (device_hash, created_at);
create index reports_by_user on reports (user_id, created_at) where user_id is not null;

create table network_reports (
  minute integer not null,
  network_target_hash text collate "C" not null
);
create index network_reports_by_hash on network_reports (network_target_hash);

create table report_counts (
  target_id uuid not null,
  minute integer not null,
  total integer not null,
  counted integer not null,
  login integer not null,
  app_crash integer not null,
  website integer not null,
  connection integer not null,
  payments integer not null,
  other integer not null,
  country_code text collate "C" not null,
  primary key (target_id, country_code, minute)
);
create index report_counts_by_minute on report_counts (minute);

create table status_snapshots (
  target_id uuid not null,
  window_start timestamptz not null,
  computed_at timestamptz not null,
  report_count integer not null,
  total_count integer not null,
  hour_count integer not null,
  baseline real not null,
  country_code text collate "C" not null,
  state text not null,
  primary key (target_id, country_code)
) with (fillfactor = 70);
create index status_snapshots_by_country on status_snapshots (country_code);

create table outage_starts (
  target_id uuid not null,
  country_code text collate "C" not null,
  started_at timestamptz not null,
  primary key (target_id, country_code)
);
`;
