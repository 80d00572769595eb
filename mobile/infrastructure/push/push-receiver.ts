import type { Language, PushTarget } from "@sillwatch/contract";
import * as Notifications from "expo-notifications";
import type { DevicePushToken, PushPermission, PushReceiver } from "@/domain/ports/PushReceiver";
import { createAndroidChannels } from "@/infrastructure/push/android-channels";
import { parsePushTarget } from "@/infrastructure/push/push-target";

export function createPushReceiver(language: Language): PushReceiver {
  const channelsCreated = createAndroidChannels(language).catch(console.warn);
  // Without a handler, a push that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(toPermission),
    requestPermission: () =>
      channelsCreated.then(() => Notifications.requestPermissionsAsync()).then(toPermission),
    getToken: () => Notifications.getDevicePushTokenAsync().then(toDeviceToken),
    onTokenChange,
    onOpen,
    revokeToken: Notifications.unregisterForNotificationsAsync,
    dismissDelivered,
  };
}

function toPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  // Android 13 and later can report `granted` with notifications off, which only `status` shows.
  if (response.status === "granted") return "granted";
  // They also report the status `denied` before the first prompt.
  return response.canAskAgain && !response.granted ? "undetermined" : "denied";
}

function toDeviceToken({ type, data }: Notifications.DevicePushToken): DevicePushToken {
  return { token: data, platform: type === "ios" ? "ios" : "android" };
}

function onTokenChange(listener: (token: DevicePushToken) => void): () => void {
  const subscription = Notifications.addPushTokenListener((token) =>
    listener(toDeviceToken(token)),
  );
  return () => subscription.remove();
}

function onOpen(listener: (target: PushTarget) => void): () => void {
  let lastTapKey: string | undefined;

  const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    const target = parsePushTarget(notification.request);
    // The tap that started the app can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier}/${target?.eventId}`;
    if (target === null || tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener(target);
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function dismissDelivered(homeId?: string): Promise<void> {
  if (homeId === undefined) return Notifications.dismissAllNotificationsAsync();
  const notifications = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    notifications
      .filter(({ request }) => parsePushTarget(request)?.homeId === homeId)
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}
