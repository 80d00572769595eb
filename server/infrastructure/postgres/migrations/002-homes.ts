export const HOMES_MIGRATION = `
  create table homes (
    id uuid primary key,
    owner_id uuid not null references users,
    name text not null,
    timezone text not null,
    area text,
    lat double precision,
    lon double precision,
    siren_seconds smallint not null,
    voice_warnings boolean not null,
    exit_delay_seconds smallint not null,
    entry_delay_seconds smallint not null,
    arm_state text not null check (arm_state in ('armed', 'disarmed')),
    arm_changed_at bigint,
    exit_delay_until bigint,
    entry_delay json,
    siren_alert_id uuid,
    siren_timeout_at bigint,
    silenced_at bigint,
    recent_incidents json not null,
    watch_over_paused_until bigint,
    deferred_offline_mail json,
    due_at bigint,
    created_at bigint not null
  );
  create index on homes (owner_id);
  create index on homes (due_at) where due_at is not null;

  create table memberships (
    home_id uuid not null references homes on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null check (role in ('owner', 'member')),
    joined_at bigint not null,
    primary key (home_id, user_id)
  );
  create index on memberships (user_id);
  create unique index memberships_one_owner on memberships (home_id) where role = 'owner';

  create table gateway_devices (
    serial text collate "C" primary key,
    type text not null check (type in ('wifi', 'sim')),
    pairing_code_hash text not null,
    secret_hash text not null,
    created_at bigint not null
  );

  create table gateways (
    home_id uuid primary key references homes on delete cascade,
    id uuid not null,
    serial text collate "C" not null unique references gateway_devices,
    type text not null,
    status text not null check (status in ('pairing', 'online', 'offline')),
    paired_at bigint not null,
    last_seen_at bigint,
    firmware text,
    boot_id text,
    clock_offset_ms bigint not null,
    offline_mailed_at bigint,
    commands json not null
  );
  create index on gateways (last_seen_at) where status = 'online';

  create table sensors (
    id uuid primary key,
    home_id uuid not null references homes on delete cascade,
    serial text collate "C" not null,
    name text not null,
    location text,
    status text not null check (status in ('pairing', 'ok', 'lowBattery', 'lost')),
    sensitivity smallint not null,
    applied_sensitivity smallint,
    entry_door boolean not null,
    watch_over_hours smallint not null,
    watch_over_since bigint,
    watch_over_changed_at bigint,
    inactivity_alert json,
    battery_pct smallint,
    low_battery_notified boolean not null,
    rssi smallint,
    readings_at bigint,
    is_open boolean,
    open_state_at bigint,
    last_level smallint,
    last_level_at bigint,
    last_report_at bigint,
    lost_recheck_at bigint,
    last_activity_at bigint,
    last_activity_type text,
    due_at bigint,
    created_at bigint not null,
    unique (home_id, serial)
  );
  create index on sensors (due_at) where due_at is not null;

  create table sweep_state (last_sweep_at bigint, downtimes json not null);
  insert into sweep_state values (null, '[]');
`;
