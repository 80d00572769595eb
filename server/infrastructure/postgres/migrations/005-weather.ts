export const WEATHER_MIGRATION = `
  create table home_weather (
    home_id uuid primary key references homes on delete cascade,
    lat double precision not null,
    lon double precision not null,
    weather json,
    warnings json not null,
    due_at bigint not null,
    generation bigint not null,
    claim_id uuid
  );
  create index on home_weather (due_at);
  create index on home_weather (generation) where claim_id is null;
  create index home_weather_claimed on home_weather (due_at) where claim_id is not null;

  create table weather_state (generation bigint not null);
  insert into weather_state values (0);
`;
