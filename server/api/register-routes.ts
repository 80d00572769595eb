import { parseInput, ROUTE_SCHEMAS, type RouteKey, UUID_PATTERN } from "@sillwatch/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Schema } from "yup";
import { InvalidInputError, RefusalError } from "../domain/RefusalError";
import { authorizeCaller, type HomeResource } from "../services/access";
import type { ServiceContext } from "../services/context";
import type { Authenticator } from "./Authenticator";
import { createSheddingHooks } from "./load-shedding";
import { getBearerToken, getRequestLanguage } from "./request-headers";
import type { Route } from "./route";
import { APP_ROUTES } from "./routes";

type AppRequest = FastifyRequest<{
  Params: Record<string, string>;
  Body: { homeId?: unknown } | null | undefined;
}>;

const SCHEMAS: Partial<Record<RouteKey, Schema<object>>> = ROUTE_SCHEMAS;

/** Registers the app's routes. Each request is authenticated, authorized, validated, then handled. */
export function registerAppRoutes(
  app: FastifyInstance,
  context: ServiceContext,
  authenticator: Authenticator,
): void {
  async function identifyCaller(
    { access }: Route,
    request: AppRequest,
  ): Promise<Parameters<Route["handle"]>[1]> {
    const language = getRequestLanguage(request.headers);
    if (access === "public") {
      authenticator.countAnonymousCall(request.raw);
      return { language };
    }
    const user = await authenticator.authenticateCall(getBearerToken(request.headers), request.raw);
    const caller = { ...user, language };
    if (access === "user") return caller;
    return authorizeCaller(context, caller, getHomeResource(request), access);
  }

  for (const route of APP_ROUTES) {
    const [method = "", url = ""] = route.key.split(" ");
    app.route({
      method,
      url,
      config: { access: route.access },
      onRequest: createSheddingHooks(route.key, context),
      async handler(request: AppRequest, reply) {
        const caller = await identifyCaller(route, request);
        const result = await route.handle(context, caller, parseRequest(route, request), reply);
        if (result === undefined && reply.statusCode === 200) reply.status(204);
        return reply.header("cache-control", "no-store").send(result);
      },
    });
  }
}

function getHomeResource({ params, body }: AppRequest): HomeResource {
  if (params.sensorId !== undefined) return { table: "sensors", id: params.sensorId };
  if (params.alertId !== undefined) return { table: "events", id: params.alertId };
  const homeId = params.homeId ?? body?.homeId;
  if (typeof homeId !== "string") throw new InvalidInputError("invalidValue", "homeId");
  return { table: "homes", id: homeId };
}

function parseRequest({ key }: Route, { method, params, query, body }: AppRequest): object {
  if (!Object.values(params).every((id) => UUID_PATTERN.test(id)))
    throw new RefusalError("notFound");

  const schema = SCHEMAS[key];
  if (!schema) return params;
  const result = parseInput(schema, method === "GET" ? query : body);
  if (!result.ok) throw new InvalidInputError(result.code, result.field);
  return { ...result.value, ...params };
}
