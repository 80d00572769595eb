import type { RealtimeMessages } from "@sillwatch/contract";

export type RealtimeMessage = {
  [Name in keyof RealtimeMessages]: { name: Name; payload: RealtimeMessages[Name] };
}[keyof RealtimeMessages];

export type RealtimeHandlers = {
  onMessage(message: RealtimeMessage): void;
  /** The socket is in the room of every home. Earlier messages may have been missed. */
  onReady(): void;
  /** The socket closed, or an attempt to connect or join failed. It retries by itself. */
  onInterrupted(): void;
  /** The server refused or ended the connection, which a revoked token causes. */
  onRejected(): void;
};

export interface RealtimeConnection {
  setHomeIds(homeIds: string[]): void;
  /** Replaces the socket at once, because a suspended one can be dead and still look open. */
  reconnect(): void;
  close(): void;
}

export interface Realtime {
  connect(token: string, handlers: RealtimeHandlers): RealtimeConnection;
}
