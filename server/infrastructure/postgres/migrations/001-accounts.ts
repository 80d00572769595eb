export const ACCOUNTS_MIGRATION = `
  create table users (
    id uuid primary key,
    email text not null unique,
    display_name text not null,
    password_hash text,
    email_verified_at bigint,
    language text not null,
    created_at bigint not null
  );

  create table sessions (
    id uuid primary key,
    token_hash text not null unique,
    user_id uuid not null references users on delete cascade,
    last_used_at bigint not null
  );
  create index on sessions (user_id);
  create index on sessions (last_used_at);

  create table push_tokens (
    token text primary key,
    user_id uuid not null references users on delete cascade,
    session_id uuid not null references sessions on delete cascade,
    platform text not null
  );
  create index on push_tokens (user_id);
  create index on push_tokens (session_id);
`;
