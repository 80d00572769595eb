import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Language, SECOND_MS } from "@sillwatch/contract";
import * as Notifications from "expo-notifications";
import pTimeout from "p-timeout";
import type { DevicePushToken, PushPermission, PushReceiver } from "@/domain/ports/PushReceiver";
import {
  createAndroidChannels,
  isAlarmChannelBlocked,
} from "@/infrastructure/push/android-channels";
import { parsePushPermission } from "@/infrastructure/push/push-permission";
import { subscribeToTaps } from "@/infrastructure/push/push-taps";
import { parsePushTarget } from "@/infrastructure/push/push-target";

const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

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
    getPermission,
    async requestPermission(): Promise<PushPermission> {
      await channelsCreated;
      await Notifications.requestPermissionsAsync();
      return getPermission();
    },
    getToken,
    onTokenChange,
    onOpen: (listener) => subscribeToTaps(Notifications, AsyncStorage, listener),
    revokeToken: Notifications.unregisterForNotificationsAsync,
    dismissDelivered,
  };
}

async function getPermission(): Promise<PushPermission> {
  const response = await Notifications.getPermissionsAsync();
  return parsePushPermission(response, await isAlarmChannelBlocked());
}

async function getToken(): Promise<DevicePushToken> {
  // iOS reports neither a token nor an error while APNs is unreachable.
  const token = await pTimeout(Notifications.getDevicePushTokenAsync(), {
    milliseconds: TOKEN_TIMEOUT_MS,
  });
  return toDeviceToken(token);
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

/** A push that Android displayed in the background has no readable `homeId`, so it is kept. */
async function dismissDelivered(homeId?: string): Promise<void> {
  if (homeId === undefined) return Notifications.dismissAllNotificationsAsync();
  const notifications = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    notifications
      .filter(({ request }) => parsePushTarget(request)?.homeId === homeId)
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}
