export const NOTICE_OUTBOX_MIGRATION = `
  create table notice_outbox (
    id uuid primary key,
    home_ids uuid[] not null,
    notices json not null,
    created_at timestamptz not null default now()
  ) with (
    -- Truncating the empty table would lock out every alarm's commit.
    vacuum_truncate = off,
    toast.vacuum_truncate = off
  );
  create index on notice_outbox (created_at);
  -- A row lasts milliseconds, so compressing it gains nothing.
  alter table notice_outbox alter column notices set storage external;
`;
