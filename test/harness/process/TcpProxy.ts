import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** `refuse` resets every connection. `blackHole` leaves each one open and drops its data. */
export type NetworkFault = "refuse" | "blackHole";

/** Forwards loopback connections to `targetUrl`, and injects network faults between the two. */
export class TcpProxy {
  /** The connections that arrived during a fault. */
  failedConnectionCount = 0;
  private fault: NetworkFault | null = null;
  private readonly clientSockets = new Set<Socket>();
  private readonly targetSockets = new Set<Socket>();
  private readonly silencedSockets = new WeakSet<Socket>();
  private readonly server = createServer({ allowHalfOpen: true }, (socket) =>
    this.acceptConnection(socket),
  );

  private constructor(private readonly targetUrl: URL) {}

  static async start(targetUrl: string, defaultPort: number): Promise<TcpProxy> {
    const url = new URL(targetUrl);
    url.hostname ||= "localhost";
    url.port ||= String(defaultPort);
    const proxy = new TcpProxy(url);
    await once(proxy.server.listen(0, "127.0.0.1"), "listening");
    return proxy;
  }

  /** `targetUrl` with this proxy's address. */
  get url(): string {
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  cutConnections(): void {
    for (const socket of [...this.clientSockets, ...this.targetSockets]) socket.destroy();
  }

  startFault(fault: NetworkFault): void {
    this.fault = fault;
    if (fault === "refuse") this.cutConnections();
    for (const socket of [...this.clientSockets, ...this.targetSockets]) {
      this.silencedSockets.add(socket);
    }
  }

  /** Accepts new connections. As after a failover, a black-holed one never answers again. */
  endFault(): void {
    this.fault = null;
    for (const socket of this.targetSockets) socket.destroy();
  }

  async close(): Promise<void> {
    this.cutConnections();
    await once(this.server.close(), "close");
  }

  private acceptConnection(client: Socket): void {
    trackSocket(this.clientSockets, client);
    if (this.fault) {
      this.failedConnectionCount += 1;
      if (this.fault === "refuse") client.resetAndDestroy();
      return;
    }
    const target = connect(Number(this.targetUrl.port), this.targetUrl.hostname);
    trackSocket(this.targetSockets, target);
    this.forwardData(client, target);
    this.forwardData(target, client);
  }

  private forwardData(source: Socket, destination: Socket): void {
    source.on("data", (chunk) => {
      if (!this.silencedSockets.has(source)) destination.write(chunk);
    });
    for (const eventName of ["end", "close"]) {
      source.on(eventName, () => {
        if (!this.silencedSockets.has(source)) destination.end();
      });
    }
  }
}

function trackSocket(sockets: Set<Socket>, socket: Socket): void {
  sockets.add(socket.setNoDelay());
  // A reset is an expected result of a fault, and `close` follows it.
  socket.on("error", () => {}).on("close", () => sockets.delete(socket));
}
