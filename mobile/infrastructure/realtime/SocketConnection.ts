import {
  type ClientToServerEvents,
  SECOND_MS,
  type ServerToClientEvents,
} from "@sillwatch/contract";
import { io, type Socket } from "socket.io-client";
import type {
  RealtimeConnection,
  RealtimeHandlers,
  RealtimeMessage,
} from "@/domain/ports/Realtime";

const MIN_RETRY_DELAY_MS = SECOND_MS / 2;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;
const JOIN_TIMEOUT_MS = 10 * SECOND_MS;

export class SocketConnection implements RealtimeConnection {
  private readonly socket: Socket<ServerToClientEvents, ClientToServerEvents>;
  private readonly handlers: RealtimeHandlers;
  /** Null until the user's homes are known. */
  private homeIds: string[] | null = null;
  private latestJoinId = 0;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(serverUrl: string, token: string, handlers: RealtimeHandlers) {
    this.handlers = handlers;
    this.socket = io(serverUrl, {
      auth: { token },
      transports: ["websocket"],
      forceNew: true,
      reconnectionDelay: MIN_RETRY_DELAY_MS,
      reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    });
    this.socket.on("connect", () => this.joinRooms());
    this.socket.on("disconnect", (reason) => {
      handlers.onInterrupted();
      if (reason === "io server disconnect") this.handleRejection();
    });
    this.socket.on("connect_error", () => {
      handlers.onInterrupted();
      if (!this.socket.active) this.handleRejection();
    });
    this.socket.onAny((name, payload) => handlers.onMessage({ name, payload } as RealtimeMessage));
  }

  setHomeIds(homeIds: string[]): void {
    const hasNewHome = this.homeIds === null || homeIds.some((id) => !this.homeIds?.includes(id));
    this.homeIds = homeIds;
    if (hasNewHome) this.joinRooms();
  }

  reconnect(): void {
    this.socket.disconnect().connect();
  }

  close(): void {
    clearTimeout(this.retryTimer);
    this.socket.off().offAny().disconnect();
  }

  /** Joins all rooms with one message, because each message counts toward the user's call limit. */
  private joinRooms(): void {
    if (!this.socket.connected || this.homeIds === null) return;
    this.latestJoinId += 1;
    const joinId = this.latestJoinId;
    if (this.homeIds.length === 0) {
      this.handleJoined();
      return;
    }
    this.socket.timeout(JOIN_TIMEOUT_MS).emit("home:join", this.homeIds, (error, result) => {
      if (!this.socket.connected || joinId !== this.latestJoinId) return;
      if (!error && result.ok) return this.handleJoined();
      this.handlers.onInterrupted();
      this.scheduleRetry();
    });
  }

  private handleJoined(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.retryCount = 0;
    this.handlers.onReady();
  }

  /** socket.io does not reconnect by itself after a refused handshake or a server's disconnect. */
  private handleRejection(): void {
    this.scheduleRetry();
    this.handlers.onRejected();
  }

  private scheduleRetry(): void {
    if (this.retryTimer !== undefined) return;
    const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS);
    const jitteredDelayMs = (maxDelayMs * (1 + Math.random())) / 2;
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      if (this.socket.active) this.joinRooms();
      else this.socket.connect();
    }, jitteredDelayMs);
  }
}
