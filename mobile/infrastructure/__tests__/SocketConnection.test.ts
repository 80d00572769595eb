import { once } from "node:events";
import { createServer } from "node:http";
import { Server } from "socket.io";
import { expect, onTestFinished, test, vi } from "vitest";
import { SocketConnection } from "@/infrastructure/realtime/SocketConnection";

async function connect({ refusedHandshakeCount = 0, refusedJoinCount = 0 } = {}) {
  const httpServer = createServer().listen(0, "127.0.0.1");
  const server = new Server(httpServer);
  const joins = [];
  server.use((_socket, next) => next(refusedHandshakeCount-- > 0 ? new Error("busy") : undefined));
  server.on("connection", (socket) =>
    socket.on("home:join", (homeIds, acknowledge) => {
      joins.push(homeIds);
      const ok = refusedJoinCount-- <= 0;
      if (ok) socket.join(homeIds);
      acknowledge({ ok });
    }),
  );
  await once(httpServer, "listening");

  const handlers = {
    onMessage: vi.fn(),
    onReady: vi.fn(),
    onInterrupted: vi.fn(),
    onRejected: vi.fn(),
  };
  const connection = new SocketConnection(
    `http://127.0.0.1:${httpServer.address().port}`,
    "token-1",
    handlers,
  );
  connection.setHomeIds(["home-1", "home-2"]);
  onTestFinished(() => {
    connection.close();
    return server.close();
  });
  await waitForCalls(handlers.onReady, 1);
  return { server, connection, handlers, joins };
}

const waitForCalls = (handler, count) =>
  vi.waitFor(() => expect(handler).toHaveBeenCalledTimes(count), { timeout: 10_000 });

async function expectDelivery({ server, handlers }) {
  server.to("home-1").emit("home:invalidate", { homeId: "home-1" });
  await waitForCalls(handlers.onMessage, 1);
  expect(handlers.onMessage).toHaveBeenCalledWith({
    name: "home:invalidate",
    payload: { homeId: "home-1" },
  });
}

test("a refused handshake is reported and retried", async () => {
  const context = await connect({ refusedHandshakeCount: 2 });
  expect(context.handlers.onRejected).toHaveBeenCalledTimes(2);
  await expectDelivery(context);
});

test("a refused join is retried before the connection is ready", async () => {
  await expectDelivery(await connect({ refusedJoinCount: 1 }));
});

test("all rooms are joined with one message, and again only for a new home", async () => {
  const { connection, handlers, joins } = await connect();

  connection.setHomeIds(["home-1"]);
  connection.setHomeIds(["home-1", "home-3"]);

  await waitForCalls(handlers.onReady, 2);
  expect(joins).toEqual([
    ["home-1", "home-2"],
    ["home-1", "home-3"],
  ]);
});

test.each([
  ["the server disconnects it", ({ server }) => server.disconnectSockets(true)],
  ["the transport closes", ({ server }) => [...server.sockets.sockets.values()][0].conn.close()],
  ["the app replaces it", ({ connection }) => connection.reconnect()],
])("the socket rejoins its rooms after %s", async (_cause, interrupt) => {
  const context = await connect();
  interrupt(context);
  await waitForCalls(context.handlers.onReady, 2);
  expect(context.handlers.onInterrupted).toHaveBeenCalled();
  await expectDelivery(context);
});
