import { type PushPayload, type PushTarget, WEB_APP_PATH } from "@sillwatch/contract";

/** The Socket.IO path on which a device, identified by `auth.token`, receives its pushes. */
export const PUSH_RELAY_PATH = "/stand-in-push";

export type PushRelayEvents = { push: (payload: PushPayload) => void };

export const PUSH_STORAGE_KEYS = {
  permission: "stand-in-push/permission",
  token: "stand-in-push/token",
} as const;

export const TAPPED_PUSH_PARAMETER = "tappedPush";

/** Returns the path that starts the app as a tap on this push would. */
export function buildTapPath({ eventId, homeId, type }: PushTarget): string {
  const target = encodeURIComponent(JSON.stringify({ eventId, homeId, type }));
  return `${WEB_APP_PATH}/?${TAPPED_PUSH_PARAMETER}=${target}`;
}
