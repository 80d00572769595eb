import type { NotificationPermissionsStatus } from "expo-notifications";
import type { PushPermission } from "@/domain/ports/PushReceiver";

export function parsePushPermission(
  { status, granted, canAskAgain }: NotificationPermissionsStatus,
  isAlarmChannelBlocked: boolean,
): PushPermission {
  // Android 13 and later can report `granted` with notifications off, which only `status` shows.
  if (status === "granted") return isAlarmChannelBlocked ? "denied" : "granted";
  // They also report the status `denied` before the first prompt.
  return canAskAgain && !granted ? "undetermined" : "denied";
}
