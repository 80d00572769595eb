import type { Channel } from "@sillwatch/contract";
import { listReachableChannels } from "../../domain/notifications/recipient";
import { readRecipients } from "../../infrastructure/postgres/queries/recipients";
import type { ServiceContext } from "../context";

/** Maps each member's user id to the channels on which an alarm would reach them now. */
export async function getReachableChannels(
  { pool, adapters }: ServiceContext,
  homeId: string,
): Promise<Map<string, Channel[]>> {
  const recipients = (await readRecipients(pool, [homeId])).get(homeId) ?? [];
  const hasPushSender = adapters.push !== undefined;
  return new Map(
    recipients.map((recipient) => [
      recipient.userId,
      listReachableChannels(recipient, hasPushSender),
    ]),
  );
}
