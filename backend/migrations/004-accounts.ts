export default `
create table users (
  id uuid primary key,
  created_at timestamptz not null,
  curator boolean not null default false,
  master_alerts boolean not null default false,
  email text collate "C" not null unique,
  handle text collate "C" not null unique,
  password_hash text,
  country_code text collate "C",
  theme text not null default 'system',
  quiet_start text collate "C",
  quiet_end text collate "C",
  time_zone text collate "C" not null default 'UTC'
);

create table sign_ins (
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null,
  token_hash text collate "C" primary key,
  push_token text
);
create index sign_ins_by_user on sign_ins (user_id);
create index sign_ins_by_expiry on sign_ins (expires_at);

create table reset_links (
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null,
  token_hash text collate "C" primary key
);
create index reset_links_by_user on reset_links (user_id);

create table attempts (
  expires_at timestamptz not null,
  used integer not null,
  subject_hash text collate "C" not null,
  action text collate "C" not null,
  primary key (subject_hash, action)
);
create index attempts_by_expiry on attempts (expires_at);

create table saved_items (
  user_id uuid not null references users on delete cascade,
  target_id uuid not null,
  created_at timestamptz not null,
  alert_enabled_at timestamptz,
  target_type text not null,
  primary key (user_id, target_id)
);
create index saved_items_with_alert on saved_items (target_id, user_id)
  where alert_enabled_at is not null;

create table alert_pauses (
  user_id uuid not null references users on delete cascade,
  service_id uuid not null,
  expires_at timestamptz not null,
  primary key (user_id, service_id)
);
create index alert_pauses_by_expiry on alert_pauses (expires_at);

create table alert_outbox (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  service_id uuid not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  country_code text collate "C" not null
);
create index alert_outbox_by_user on alert_outbox (user_id);
create index alert_outbox_by_expiry on alert_outbox (expires_at);

create table purchases (
  user_id uuid not null references users on delete cascade,
  purchase_key text collate "C" primary key
);
create index purchases_by_user on purchases (user_id);

create table entitlements (
  user_id uuid primary key references users on delete cascade,
  expires_at timestamptz not null,
  last_verified_at timestamptz not null,
  plan text not null,
  source text not null,
  purchase_key text collate "C" not null,
  receipt text not null
);

create table comments (
  id uuid primary key,
  target_id uuid not null,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  hidden boolean not null default false,
  body text not null
);
create index comments_by_target on comments (target_id, id) where not hidden;
create index comments_by_user on comments (user_id);
create index comments_hidden on comments (id) where hidden;

alter table reports add column note_hidden boolean not null default false;
create index reports_with_hidden_note on reports (id) where note_hidden;

create table flags (
  user_id uuid not null references users on delete cascade,
  comment_id uuid references comments on delete cascade,
  report_id uuid references reports on delete cascade,
  created_at timestamptz not null,
  dismissed boolean not null default false,
  check (num_nonnulls(comment_id, report_id) = 1),
  unique (comment_id, user_id),
  unique (report_id, user_id)
);
create index flags_by_user on flags (user_id);

create table blocks (
  user_id uuid not null references users on delete cascade,
  author_id uuid not null references users on delete cascade,
  primary key (user_id, author_id)
);
create index blocks_by_author on blocks (author_id);
`;
