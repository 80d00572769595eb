import { createServer } from "node:http";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { LIMITS, NEXT_CURSOR_HEADER } from "@sillwatch/contract";
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from "fastify";
import { RefusalError } from "../domain/RefusalError";
import type { ServiceContext } from "../services/context";
import type { Authenticator } from "./Authenticator";
import { registerConnectionDraining } from "./connection-draining";
import { toErrorResponse } from "./error-response";
import { createGatewayListener, type GatewayLink } from "./gateway-link";
import { registerLoadSampling } from "./load-shedding";
import { type Monitoring, registerMonitoringRoutes } from "./monitoring-routes";
import { registerAppRoutes } from "./register-routes";
import type { AccessRule } from "./route";
import { serveWebApp } from "./web-app";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: AccessRule | "operator";
  }
}

type AppOptions = {
  context: ServiceContext;
  authenticator: Authenticator;
  gatewayLink: GatewayLink;
  monitoring: Monitoring;
  webAppDirectory: string;
};

/** Bounds a client that sends slowly. An idle connection outlasts the interval between heartbeats. */
const HTTP_OPTIONS = {
  requestTimeout: 30_000,
  headersTimeout: 15_000,
  connectionsCheckingInterval: 5_000,
  keepAliveTimeout: 72_000,
};

/** Bounds a client that reads slowly, and outlasts a held poll. */
const SOCKET_TIMEOUT_MS = 90_000;

export function createApp(options: AppOptions): FastifyInstance {
  const { context, authenticator, gatewayLink, monitoring, webAppDirectory } = options;
  function sendRefusal(error: Error, request: FastifyRequest, reply: FastifyReply): void {
    const { status, headers, body } = toErrorResponse(
      error,
      request.raw,
      request.routeOptions.url,
      context.log,
    );
    reply.status(status).headers(headers).send(body);
  }

  // Fastify has no logger: it would time every request, and log the codes in mailed links.
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: sendRefusal,
    // A request that reaches an open connection during shutdown is still served.
    return503OnClosing: false,
    serverFactory(handleRequest) {
      const listener = createGatewayListener(context, gatewayLink, handleRequest);
      return createServer(HTTP_OPTIONS, listener).setTimeout(SOCKET_TIMEOUT_MS);
    },
  });
  registerConnectionDraining(app);

  app.addHook("onRoute", ({ method, url, config }) => {
    if (!config?.access && method !== "OPTIONS")
      throw new Error(`Route ${method} ${url} declares no access rule`);
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) =>
    sendRefusal(new RefusalError("notFound"), request, reply),
  );

  // Every body is JSON, whatever its Content-Type says: `curl -d` labels it as a form.
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, undefined) : parseJson(request, body, done),
  );

  // A scope of its own, because the web app has other security headers.
  app.register(async (scope) => {
    await scope.register(helmet);
    await scope.register(cors, {
      methods: ["GET", "POST", "PATCH", "DELETE"],
      exposedHeaders: [NEXT_CURSOR_HEADER, "content-disposition", "retry-after"],
      maxAge: 7_200,
    });
    await registerLoadSampling(scope);
    registerMonitoringRoutes(scope, monitoring);
    registerAppRoutes(scope, context, authenticator);
  });
  app.register(serveWebApp, { directory: webAppDirectory, log: context.log });
  return app;
}
