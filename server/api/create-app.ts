import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { LIMITS, NEXT_CURSOR_HEADER } from "@sillwatch/contract";
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { RefusalError } from "../domain/RefusalError";
import type { ServiceContext } from "../services/context";
import type { Authenticator } from "./Authenticator";
import { sendRefusal } from "./error-handler";
import { type GatewayLink, registerGatewayLink } from "./gateway-link";
import { registerAppRoutes } from "./register-routes";
import type { AccessRule } from "./route";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: AccessRule | "gateway";
  }
}

type AppOptions = {
  context: ServiceContext;
  authenticator: Authenticator;
  gatewayLink: GatewayLink;
  trustProxy: boolean | string;
};

export function createApp(options: AppOptions): FastifyInstance {
  const { context, authenticator, gatewayLink, trustProxy } = options;
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Mailed links carry codes in their query strings.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    trustProxy,
    frameworkErrors: sendRefusal,
  });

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

  registerGatewayLink(app, gatewayLink, context.clock);

  // Browser-facing plugins stay in their own scope, off the gateways' path.
  app.register(async (scope) => {
    await scope.register(helmet);
    await scope.register(cors, {
      methods: ["GET", "POST", "PATCH", "DELETE"],
      exposedHeaders: [NEXT_CURSOR_HEADER, "content-disposition"],
      maxAge: 7_200,
    });
    registerAppRoutes(scope, context, authenticator);
  });
  return app;
}
