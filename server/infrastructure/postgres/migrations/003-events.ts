/**
 * `events` has no foreign keys: history outlives sensors and accounts, and a deleted home's events
 * go in small batches, because one cascading delete would hold the home's lock for seconds.
 */
export const EVENTS_MIGRATION = `
  create table events (
    id uuid primary key,
    home_id uuid not null,
    occurred_at bigint not null,
    received_at bigint not null,
    type text collate "C" not null,
    level smallint,
    incident_id uuid,
    sensor_id uuid,
    sensor_name text,
    user_id uuid,
    details json not null,
    deduplication_key text collate "C",
    reviewed_by uuid,
    reviewed_at bigint,
    review_note text
  ) with (
    -- Frequent vacuums keep scans index-only, and clear the entries that retention leaves behind.
    autovacuum_vacuum_scale_factor = 0.01,
    autovacuum_vacuum_insert_scale_factor = 0.02
  );
  create index events_by_type on events (home_id, type, occurred_at, id) include (incident_id);
  create index events_by_sensor on events (home_id, sensor_id, type, occurred_at, id)
    where sensor_id is not null;
  create index events_by_user on events (home_id, user_id, type, occurred_at, id)
    where user_id is not null;
  create index events_by_incident on events (incident_id, occurred_at, id)
    where incident_id is not null;
  create index events_unreviewed on events (home_id, occurred_at, id)
    where reviewed_at is null and (incident_id is not null or type = 'inactivity');
  -- For retention. Equal keys are stored once, and no query on one home can choose this index.
  create index events_by_minute on events ((occurred_at / 60000));
  create unique index events_by_deduplication_key on events (deduplication_key, home_id)
    where deduplication_key is not null;

  create table deleted_homes (home_id uuid primary key);
`;
