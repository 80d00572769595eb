import type { PushPayload } from "./wire/notifications";

/** What identifies the screen that a tapped push opens. */
export type PushTarget = Pick<PushPayload, "eventId" | "homeId" | "type">;

/** The server's adapter implements `send`; the app's adapter implements the other two. */
export interface PushService {
  /** Makes the device with this `token` a recipient of the signed-in user's pushes. */
  register(token: string): Promise<void>;
  /** Resolves once the push is accepted for delivery. A rejection makes the server retry. */
  send(userIds: string[], payload: PushPayload): Promise<void>;
  /** Calls `listener` once for each tap, including the one that started the app. */
  onOpen(listener: (target: PushTarget) => void): () => void;
}
