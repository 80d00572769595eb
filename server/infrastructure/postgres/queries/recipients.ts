import type { Language, PushToken } from "@sillwatch/contract";
import type pg from "pg";
import type { Switches } from "../../../domain/notifications/preferences";
import type { Recipient } from "../../../domain/notifications/recipient";
import { createLookupBatcher, type LookupBatcher } from "../../lookup-batcher";

type RecipientsByHomeId = Map<string, Recipient[]>;

/** Keyed by home id. */
export type RecipientReader = LookupBatcher<Recipient[]>;

/** One row for each push token, or one with a null `token`. Field names would double its size. */
type RecipientRow = [
  homeIndex: number,
  userId: string,
  language: Language,
  verifiedEmail: string | null,
  push: Switches | null,
  mail: Switches | null,
  token: string | null,
  platform: PushToken["platform"],
];

/** `offset 0` keeps each join a lookup by key, whatever the table sizes were at planning time. */
const RECIPIENTS_SQL = `
  select json_agg(json_build_array(
    ordinality - 1, member.id, language, case when email_verified_at is not null then email end,
    push, mail, token, platform
  )) as "recipientRows"
  from unnest($1::uuid[]) with ordinality as home (id)
  cross join lateral (select user_id as id from memberships where home_id = home.id offset 0) as member
  cross join lateral (select * from users where id = member.id offset 0) as account
  left join lateral (
    select push, mail from notification_preferences
    where home_id = home.id and user_id = member.id offset 0
  ) as overrides on true
  left join lateral (
    select token, platform from push_tokens where user_id = member.id offset 0
  ) as device on true`;

/** Maps each of `homeIds` to its current members. */
export async function readRecipients(
  pool: pg.Pool,
  homeIds: string[],
): Promise<RecipientsByHomeId> {
  const recipientsByHomeId: RecipientsByHomeId = new Map(homeIds.map((homeId) => [homeId, []]));
  const { rows } = await pool.query<{ recipientRows: RecipientRow[] | null }>({
    name: "readRecipients",
    text: RECIPIENTS_SQL,
    values: [[...recipientsByHomeId.keys()]],
  });
  const recipientLists = [...recipientsByHomeId.values()];
  for (const row of rows[0]?.recipientRows ?? []) addRecipientRow(recipientLists, row);
  return recipientsByHomeId;
}

export function createRecipientReader(pool: pg.Pool): RecipientReader {
  return createLookupBatcher((homeIds) => readRecipients(pool, homeIds), { maxBatchSize: 200 });
}

function addRecipientRow(recipientLists: Recipient[][], row: RecipientRow): void {
  const [homeIndex, userId, language, verifiedEmail, push, mail, token, platform] = row;
  const recipients = recipientLists[homeIndex] ?? [];
  let recipient = recipients.find((candidate) => candidate.userId === userId);
  if (!recipient) {
    recipient = {
      userId,
      language,
      verifiedEmail,
      push: push ?? {},
      mail: mail ?? {},
      pushTokens: [],
    };
    recipients.push(recipient);
  }
  if (token !== null) recipient.pushTokens.push({ userId, token, platform });
}
