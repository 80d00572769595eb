/** `deliveries` rows are deleted with their event, by retention or after their home's deletion. */
export const DELIVERY_MIGRATION = `
  create table notification_preferences (
    home_id uuid not null,
    user_id uuid not null,
    push jsonb not null,
    mail jsonb not null,
    primary key (home_id, user_id),
    foreign key (home_id, user_id) references memberships on delete cascade
  );

  create table deliveries (
    alert_id uuid not null references events on delete cascade,
    user_id uuid not null,
    channel text collate "C" not null,
    status text not null,
    primary key (alert_id, user_id, channel)
  );

  create table test_alerts (
    id uuid primary key,
    home_id uuid not null,
    user_id uuid not null,
    push text not null,
    mail text not null,
    created_at bigint not null,
    foreign key (home_id, user_id) references memberships on delete cascade
  );
  create index on test_alerts (user_id);

  create table job_runners (
    id uuid primary key,
    worker_pool_ids text[] not null,
    last_seen_at timestamptz not null
  );

  -- Each add_jobs call discards a value of this 32-bit sequence. At its end, every alarm would fail.
  alter table graphile_worker._private_tasks alter column id set cycle;
`;
