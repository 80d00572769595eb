import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { createProxyServer, type ServerOptions } from "http-proxy-3";
import { PushRelay } from "./stand-ins/PushRelay";
import { PUSH_RELAY_PATH } from "./stand-ins/push-protocol";

/** The web app's own path, and those that Metro serves beside it. */
const WEB_APP_PATH_PATTERN =
  /^\/(app|assets|_expo|hot|message|symbolicate|favicon\.ico)(\/|$)|\.(bundle|map)$/;

/** Serves the web app, the API and the push relay from one origin, as production serves the first two. */
export class ReverseProxy {
  /** Set after `start`, because the server needs this proxy's address as its PUBLIC_URL. */
  apiUrl = "";
  readonly pushRelay: PushRelay;
  private readonly httpServer = createServer();
  private readonly sockets = new Set<Socket>();

  private constructor(private readonly webAppUrl: string) {
    const proxy = createProxyServer();
    // Without a listener the proxy throws, for example when a page reload resets a connection.
    proxy.on("error", () => {});
    this.httpServer.on("request", (request, response) => {
      proxy.web(request, response, this.routeRequest(request), () => response.destroy());
    });
    this.httpServer.on("upgrade", (request, socket, head) => {
      if (request.url?.startsWith(PUSH_RELAY_PATH)) return;
      proxy.ws(request, socket as Socket, head, this.routeRequest(request), () => socket.destroy());
    });
    this.httpServer.on("connection", (socket) => {
      this.sockets.add(socket);
      socket.on("error", () => socket.destroy()).on("close", () => this.sockets.delete(socket));
    });
    this.pushRelay = new PushRelay(this.httpServer);
  }

  static async start(
    webAppUrl: string,
    port: number = 0,
    host: string = "127.0.0.1",
  ): Promise<ReverseProxy> {
    const proxy = new ReverseProxy(webAppUrl);
    await once(proxy.httpServer.listen(port, host), "listening");
    return proxy;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async close(): Promise<void> {
    this.httpServer.close();
    for (const socket of this.sockets) socket.destroy();
    await this.pushRelay.close();
  }

  private routeRequest(request: IncomingMessage): ServerOptions {
    const [path = ""] = String(request.url).split("?");
    return { target: WEB_APP_PATH_PATTERN.test(path) ? this.webAppUrl : this.apiUrl };
  }
}
