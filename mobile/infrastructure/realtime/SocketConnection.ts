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
  private readonly rooms = new Map<string, "joining" | "joined">();
  /** Null until the user's homes are known. */
  private homeIds: string[] | null = null;
  private isReady = false;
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
    this.socket.on("connect", () => this.syncRooms());
    this.socket.on("disconnect", (reason) => {
      this.rooms.clear();
      this.handleInterruption();
      if (reason === "io server disconnect") this.handleRejection();
    });
    this.socket.on("connect_error", () => {
      this.handleInterruption();
      if (!this.socket.active) this.handleRejection();
    });
    this.socket.onAny((name, payload) => handlers.onMessage({ name, payload } as RealtimeMessage));
  }

  setHomeIds(homeIds: string[]): void {
    this.homeIds = homeIds;
    for (const homeId of this.rooms.keys()) {
      if (!homeIds.includes(homeId)) this.rooms.delete(homeId);
    }
    this.syncRooms();
  }

  reconnect(): void {
    this.socket.disconnect().connect();
  }

  close(): void {
    clearTimeout(this.retryTimer);
    this.socket.off().offAny().disconnect();
  }

  private syncRooms(): void {
    if (!this.socket.connected || this.homeIds === null) return;
    for (const homeId of this.homeIds) {
      if (!this.rooms.has(homeId)) this.joinRoom(homeId);
    }
    this.reportIfReady();
  }

  private joinRoom(homeId: string): void {
    this.isReady = false;
    this.rooms.set(homeId, "joining");
    this.socket.timeout(JOIN_TIMEOUT_MS).emit("home:join", homeId, (error, result) => {
      if (!this.socket.connected || !this.rooms.has(homeId)) return;
      if (error || !result.ok) {
        this.rooms.delete(homeId);
        this.handleInterruption();
        this.scheduleRetry();
        return;
      }
      this.rooms.set(homeId, "joined");
      this.reportIfReady();
    });
  }

  private reportIfReady(): void {
    const hasJoinedAll = this.homeIds?.every((homeId) => this.rooms.get(homeId) === "joined");
    if (this.isReady || !hasJoinedAll) return;
    this.isReady = true;
    this.retryCount = 0;
    this.handlers.onReady();
  }

  /** socket.io does not reconnect by itself after a refused handshake or a server's disconnect. */
  private handleRejection(): void {
    this.scheduleRetry();
    this.handlers.onRejected();
  }

  private handleInterruption(): void {
    this.isReady = false;
    this.handlers.onInterrupted();
  }

  private scheduleRetry(): void {
    if (this.retryTimer !== undefined) return;
    const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS);
    const jitteredDelayMs = (maxDelayMs * (1 + Math.random())) / 2;
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      if (this.socket.active) this.syncRooms();
      else this.socket.connect();
    }, jitteredDelayMs);
  }
}
