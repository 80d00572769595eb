import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { LIMITS, NEXT_CURSOR_HEADER } from "@sillwatch/contract";
import Fastify, { type FastifyInstance } from "fastify";
import { RefusalError } from "../domain/RefusalError";
import type { ServiceContext } from "../services/context";
import type { Authenticator } from "./Authenticator";
import { registerConnectionDraining } from "./connection-draining";
import { createErrorHandler } from "./error-handler";
import { type GatewayLink, registerGatewayLink } from "./gateway-link";
import { registerLoadSampling } from "./load-shedding";
import { type Monitoring, registerMonitoringRoutes } from "./monitoring-routes";
import { registerAppRoutes } from "./register-routes";
import type { AccessRule } from "./route";
import { serveWebApp } from "./web-app";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: AccessRule | "gateway" | "operator";
  }
}

type AppOptions = {
  context: ServiceContext;
  authenticator: Authenticator;
  gatewayLink: GatewayLink;
  monitoring: Monitoring;
  webAppDirectory: string;
};

/** Bounds a client that sends or reads slowly. `connectionTimeout` outlasts a held poll. */
const CLIENT_TIMEOUTS = {
  requestTimeout: 30_000,
  connectionTimeout: 90_000,
  http: { headersTimeout: 15_000, connectionsCheckingInterval: 5_000 },
};

export function createApp(options: AppOptions): FastifyInstance {
  const { context, authenticator, gatewayLink, monitoring, webAppDirectory } = options;
  const sendRefusal = createErrorHandler(context.log);
  // Fastify has no logger: it would time every request, and log the codes in mailed links.
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: sendRefusal,
    // A request that reaches an open connection during shutdown is still served.
    return503OnClosing: false,
    ...CLIENT_TIMEOUTS,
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
  // Fastify finds the parser of a named type faster than the catch-all.
  app.addContentTypeParser<string>(
    ["application/json", "*"],
    { parseAs: "string" },
    (request, body, done) => (body === "" ? done(null, undefined) : parseJson(request, body, done)),
  );

  registerGatewayLink(app, gatewayLink, context.clock);

  // Browser-facing plugins stay in their own scope, off the gateways' path.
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
