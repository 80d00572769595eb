import type { PushTarget } from "@sillwatch/contract";
import type { NotificationRequest } from "expo-notifications";

/** Reads FCM's `data`, or the top level of an APNs payload, which iOS leaves out of `content`. */
export function parsePushTarget({ content, trigger }: NotificationRequest): PushTarget | null {
  const apnsPayload = trigger && "payload" in trigger ? trigger.payload : undefined;
  const { eventId, homeId, type } = { ...apnsPayload, ...content.data };
  if (typeof eventId !== "string" || typeof homeId !== "string") return null;
  return { eventId, homeId, type: type as PushTarget["type"] };
}
