import type { PushPlatform, PushService } from "@sillwatch/contract";

export type PushPermission = "granted" | "denied" | "undetermined" | "unsupported";

export type DevicePushToken = { token: string; platform: PushPlatform };

export interface PushReceiver extends Pick<PushService, "onOpen"> {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to null when the device cannot receive pushes. */
  getToken(): Promise<DevicePushToken | null>;
  onTokenChange(listener: (token: DevicePushToken) => void): () => void;
  /** Stops delivery to the current token, without the help of our server. */
  revokeToken(): Promise<void>;
  /** Removes the delivered pushes of `homeId`, or of all homes when it is omitted. */
  dismissDelivered(homeId?: string): Promise<void>;
}
