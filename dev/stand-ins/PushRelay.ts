import type { Server as HttpServer } from "node:http";
import type { PushPayload } from "@sillwatch/contract";
import { Server } from "socket.io";
import { PUSH_RELAY_PATH, type PushRelayEvents } from "./push-protocol";

/** Delivers pushes over Socket.IO. As APNs does, it keeps the latest for an absent device. */
export class PushRelay {
  private readonly io: Server<Record<string, never>, PushRelayEvents>;
  private readonly undelivered = new Map<string, PushPayload>();

  constructor(httpServer: HttpServer) {
    // Upgrades on other paths belong to the proxy on the same HTTP server.
    this.io = new Server(httpServer, { path: PUSH_RELAY_PATH, destroyUpgrade: false });
    this.io.on("connection", (socket) => {
      const token = String(socket.handshake.auth.token);
      socket.join(token);
      const payload = this.undelivered.get(token);
      this.undelivered.delete(token);
      if (payload) socket.emit("push", payload);
    });
  }

  deliverPush(tokens: readonly string[], payload: PushPayload): void {
    for (const token of tokens) {
      if (this.io.sockets.adapter.rooms.has(token)) this.io.to(token).emit("push", payload);
      else this.undelivered.set(token, payload);
    }
  }

  /** Also closes the HTTP server. */
  close(): Promise<void> {
    return this.io.close();
  }
}
