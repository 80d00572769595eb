import type { PushTarget } from "@sillwatch/contract";
import type * as Notifications from "expo-notifications";
import type { KeyValueStorage } from "@/domain/ports/Storage";
import { parsePushTarget } from "@/infrastructure/push/push-target";

type ResponseEmitter = Pick<
  typeof Notifications,
  | "addNotificationResponseReceivedListener"
  | "clearLastNotificationResponse"
  | "getLastNotificationResponse"
>;

const LAUNCH_TAP_STORAGE_KEY = "sillwatch.launchTapId";

/** Calls `listener` once for each tapped push, including the one that launched the app. */
export function subscribeToTaps(
  emitter: ResponseEmitter,
  storage: KeyValueStorage,
  listener: (target: PushTarget) => void,
): () => void {
  let lastTapId: string | undefined;

  function handleResponse(response: Notifications.NotificationResponse): void {
    emitter.clearLastNotificationResponse();
    const target = parsePushTarget(response.notification.request);
    // The tap that launched the app can arrive both as the last response and as an event.
    if (target === null || getTapId(response) === lastTapId) return;
    lastTapId = getTapId(response);
    listener(target);
  }

  /** Android repeats the launch intent whenever it restores the app from the recent apps list. */
  async function handleLaunchResponse(response: Notifications.NotificationResponse): Promise<void> {
    const previousTapId = await storage.getItem(LAUNCH_TAP_STORAGE_KEY).catch(() => null);
    if (getTapId(response) === previousTapId) return;
    handleResponse(response);
    await storage.setItem(LAUNCH_TAP_STORAGE_KEY, getTapId(response));
  }

  const subscription = emitter.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = emitter.getLastNotificationResponse();
  if (launchResponse) handleLaunchResponse(launchResponse).catch(console.warn);
  return () => subscription.remove();
}

/** Includes the date, because on iOS all pushes of one incident share an identifier. */
function getTapId({ notification }: Notifications.NotificationResponse): string {
  return `${notification.request.identifier}/${notification.date}`;
}
