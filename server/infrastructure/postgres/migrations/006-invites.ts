/** `code` is not hashed, because the owner's list of pending invites shows it. */
export const INVITES_MIGRATION = `
  create table invites (
    id uuid primary key,
    home_id uuid not null references homes on delete cascade,
    code text collate "C" not null unique,
    email text not null,
    status text not null check (status in ('pending', 'accepted', 'expired', 'revoked')),
    expires_at bigint not null
  );
  create index on invites (home_id, expires_at);
  create index on invites (expires_at);
  create index invites_pending on invites (expires_at) where status = 'pending';
`;
