import type { Socket } from "node:net";
import type { FastifyInstance } from "fastify";

const IDLE_CHECK_INTERVAL_MS = 25;
export const DRAIN_TIMEOUT_MS = 5_000;

/** Makes `app.close()` end each connection once it is idle, and all after DRAIN_TIMEOUT_MS. */
export function registerConnectionDraining(app: FastifyInstance): void {
  // Node's own list of connections leaves out WebSockets.
  const sockets = new Set<Socket>();
  function removeSocket(this: Socket): void {
    sockets.delete(this);
  }
  app.server.on("connection", (socket) => sockets.add(socket.on("close", removeSocket)));

  let idleTimer: NodeJS.Timeout | undefined;
  app.addHook("preClose", async () => {
    const deadline = performance.now() + DRAIN_TIMEOUT_MS;
    idleTimer = setInterval(() => {
      app.server.closeIdleConnections();
      const isOverdue = performance.now() > deadline;
      for (const socket of sockets) {
        // Node does not count a connection as idle before its first request.
        if (isOverdue || socket.bytesRead === 0) socket.destroy();
      }
    }, IDLE_CHECK_INTERVAL_MS);
  });
  app.addHook("onClose", async () => clearInterval(idleTimer));
}
