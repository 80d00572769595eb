import type pg from "pg";
import type { Recipient } from "../../../domain/notifications/recipient";

/** `offset 0` keeps each join a lookup by key, whatever the table sizes were at planning time. */
const RECIPIENTS_SQL = `
  select home.id as "homeId", member.id as "userId", language,
    case when email_verified_at is not null then email end as "verifiedEmail",
    (select true from push_tokens where user_id = member.id limit 1) is true as "hasPushToken",
    coalesce(push, '{}') as push, coalesce(mail, '{}') as mail
  from unnest($1::uuid[]) as home (id)
  cross join lateral (select user_id as id from memberships where home_id = home.id offset 0) as member
  cross join lateral (select * from users where id = member.id offset 0) as account
  left join lateral (
    select push, mail from notification_preferences
    where home_id = home.id and user_id = member.id offset 0
  ) as overrides on true`;

/** Maps each of `homeIds` to its current members. */
export async function readRecipients(
  pool: pg.Pool,
  homeIds: string[],
): Promise<Map<string, Recipient[]>> {
  const recipientsByHomeId = new Map<string, Recipient[]>(homeIds.map((homeId) => [homeId, []]));
  const { rows } = await pool.query<Recipient>({
    name: "readRecipients",
    text: RECIPIENTS_SQL,
    values: [[...recipientsByHomeId.keys()]],
  });
  for (const recipient of rows) recipientsByHomeId.get(recipient.homeId)?.push(recipient);
  return recipientsByHomeId;
}
