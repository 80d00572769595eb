import type { Server as HttpServer } from "node:http";
import { type ClientToServerEvents, LIMITS, type ServerToClientEvents } from "@sillwatch/contract";
import { Server, type Socket } from "socket.io";
import type { Broadcast } from "../domain/broadcast";
import { RefusalError } from "../domain/RefusalError";
import type {
  BroadcastListener,
  BroadcastSubscriber,
} from "../infrastructure/postgres/BroadcastListener";
import { readSessionHomeIds } from "../infrastructure/postgres/queries/access";
import type { SessionUser } from "../services/access";
import type { ServiceContext } from "../services/context";
import type { Authenticator } from "./Authenticator";
import { getBearerToken } from "./request-headers";

/** `revocationCount` lets a join notice that access was revoked while it was being checked. */
type SocketData = SessionUser & { revocationCount: number };
type AppSocket = Socket<ClientToServerEvents, ServerToClientEvents, never, SocketData>;

const HOME_ROOM_PREFIX = "home:";

const getHomeRoom = (homeId: string): string => `${HOME_ROOM_PREFIX}${homeId}`;
const getUserRoom = (userId: string): string => `user:${userId}`;
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Delivers broadcasts to this process's sockets, synchronously and so in commit order. */
export class RealtimeServer implements BroadcastSubscriber {
  readonly #io: Server<ClientToServerEvents, ServerToClientEvents, never, SocketData>;

  constructor(
    httpServer: HttpServer,
    private readonly context: ServiceContext,
    private readonly authenticator: Authenticator,
    private readonly listener: BroadcastListener,
  ) {
    this.#io = new Server(httpServer, {
      serveClient: false,
      cors: { origin: "*" },
      maxHttpBufferSize: LIMITS.bodyBytes,
    });
    this.#io.use((socket, next) => {
      this.#authenticateSocket(socket).then(
        () => next(),
        (error: unknown) =>
          next(new Error(error instanceof RefusalError ? error.code : "databaseUnavailable")),
      );
    });
    this.#io.on("connection", (socket) => {
      socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
      socket.on("home:join", async (homeIds: unknown, acknowledge: unknown) => {
        const ok = await this.#joinHomes(socket, [homeIds].flat()).catch(() => false);
        if (typeof acknowledge === "function") acknowledge({ ok });
      });
    });
    this.#io.sockets.adapter.on("delete-room", (room: string) => {
      void this.#updateSubscriptions(toHomeIds([room]));
    });
  }

  isHomeJoined(homeId: string): boolean {
    return this.#io.sockets.adapter.rooms.has(getHomeRoom(homeId));
  }

  handleBroadcast(broadcast: Broadcast): void {
    if (broadcast.kind === "homeMessage") {
      for (const socket of this.#listSockets(getHomeRoom(broadcast.homeId))) {
        // The compiler cannot correlate `name` with `payload` across the union.
        (socket as Socket).emit(broadcast.name, broadcast.payload);
      }
    } else if (broadcast.kind === "memberAdded") {
      this.#io.to(getUserRoom(broadcast.userId)).emit("home:added", { homeId: broadcast.homeId });
    } else if (broadcast.kind === "memberRemoved") {
      for (const socket of this.#listSockets(getUserRoom(broadcast.userId))) {
        revokeHomeAccess(socket, broadcast.homeId);
      }
    } else if (broadcast.kind === "sessionEnded") {
      for (const socket of this.#listSockets(getSessionRoom(broadcast.sessionId))) {
        socket.disconnect(true);
      }
    }
  }

  /** Applies the missed removals and sign-outs, subscribes again, and makes every client refetch. */
  async resynchronize(): Promise<void> {
    const sockets = [...this.#io.sockets.sockets.values()];
    const sessionIds = sockets.map(({ data }) => data.sessionId);
    const homeIdsBySession = await readSessionHomeIds(this.context.database, sessionIds);
    for (const socket of sockets) {
      const allowedHomeIds = homeIdsBySession.get(socket.data.sessionId);
      if (!allowedHomeIds) {
        socket.disconnect(true);
        continue;
      }
      for (const homeId of toHomeIds(socket.rooms)) {
        if (!allowedHomeIds.includes(homeId)) revokeHomeAccess(socket, homeId);
      }
      // Not awaited, so that a locked home holds up no other home's broadcasts.
      void this.#updateSubscriptions(toHomeIds(socket.rooms)).then((isSubscribed) => {
        if (isSubscribed) socket.emit("cache:invalidate", {});
        // The app must stop showing its data as live. It reconnects by itself.
        else socket.conn.close();
      });
    }
  }

  /** Closes the transports only, so that clients reconnect by themselves. */
  close(): void {
    this.#io.engine.close();
  }

  async #authenticateSocket(socket: AppSocket): Promise<void> {
    const { auth, headers } = socket.handshake;
    const token = typeof auth.token === "string" ? auth.token : getBearerToken(headers);
    const user = await this.authenticator.authenticateCall(token, socket.request);
    socket.data = { ...user, revocationCount: 0 };
  }

  async #joinHomes(socket: AppSocket, homeIds: unknown[]): Promise<boolean> {
    const { userId, sessionId, revocationCount } = socket.data;
    this.authenticator.countUserCall(userId);
    if (homeIds.length === 0 || !homeIds.every((id) => typeof id === "string")) return false;

    const homeIdsBySession = await readSessionHomeIds(this.context.database, [sessionId]);
    if (socket.data.revocationCount !== revocationCount) return this.#joinHomes(socket, homeIds);
    const allowedHomeIds = new Set(homeIdsBySession.get(sessionId));
    if (!homeIds.every((id) => allowedHomeIds.has(id))) return false;

    socket.join(homeIds.map(getHomeRoom));
    return this.#updateSubscriptions([...new Set(homeIds)]);
  }

  async #updateSubscriptions(homeIds: string[]): Promise<boolean> {
    const updates = homeIds.map((homeId) => this.listener.updateSubscription(homeId));
    return (await Promise.all(updates)).every(Boolean);
  }

  #listSockets(room: string): AppSocket[] {
    const { adapter, sockets } = this.#io.sockets;
    return [...(adapter.rooms.get(room) ?? [])].flatMap((socketId) => sockets.get(socketId) ?? []);
  }
}

function revokeHomeAccess(socket: AppSocket, homeId: string): void {
  socket.data.revocationCount += 1;
  socket.leave(getHomeRoom(homeId));
  socket.emit("home:removed", { homeId });
}

function toHomeIds(rooms: Iterable<string>): string[] {
  return [...rooms]
    .filter((room) => room.startsWith(HOME_ROOM_PREFIX))
    .map((room) => room.slice(HOME_ROOM_PREFIX.length));
}
