import type { PushReceiver } from "@/domain/ports/PushReceiver";

/** The web app has no push: it reports `unsupported`, and the screens point to alert mail. */
export function createPushReceiver(): PushReceiver {
  return {
    getPermission: async () => "unsupported",
    requestPermission: async () => "unsupported",
    getToken: async () => null,
    onTokenChange: () => () => {},
    onOpen: () => () => {},
    revokeToken: async () => {},
    dismissDelivered: async () => {},
  };
}
