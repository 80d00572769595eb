export const CHEAPER_UPDATES_MIGRATION = `
  -- The LISTEN connections of the processes that have a socket in the home.
  alter table homes add column subscriber_pids int[] not null default '{}';

  -- An update writes to no index if its page has room and no indexed column changes.
  alter table homes set (fillfactor = 80);
  alter table sensors set (fillfactor = 80);
  alter table gateways set (fillfactor = 80);

  drop index gateways_last_seen_at_idx;
  alter table gateways
    add column last_seen_period bigint generated always as (last_seen_at / 180000) stored;
  create index on gateways (last_seen_period) where status = 'online';
  analyze gateways;
`;
