import type pg from "pg";
import type { Recipient } from "../../../domain/notifications/recipient";

/** `offset 0` keeps each home an index lookup, whatever the table sizes were at planning time. */
const RECIPIENTS_SQL = `
  select recipient.* from unnest($1::uuid[]) as home (id), lateral (
    select home_id as "homeId", user_id as "userId", language,
      case when email_verified_at is not null then email end as "verifiedEmail",
      (select true from push_tokens where user_id = users.id limit 1) is true as "hasPushToken",
      coalesce(push, '{}') as push, coalesce(mail, '{}') as mail
    from memberships
    join users on users.id = user_id
    left join notification_preferences using (home_id, user_id)
    where home_id = home.id
    offset 0
  ) as recipient`;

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
