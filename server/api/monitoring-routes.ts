import type { FastifyInstance } from "fastify";
import type { Registry } from "prom-client";
import { RefusalError } from "../domain/RefusalError";
import { hashSecret } from "../infrastructure/secrets";
import { getBearerToken } from "./request-headers";

export type Monitoring = {
  isDatabaseConnected(): boolean;
  metrics: Registry;
  metricsToken: string | undefined;
};

/** The probes run no query, so they need no call limit. */
export function registerMonitoringRoutes(app: FastifyInstance, monitoring: Monitoring): void {
  const { isDatabaseConnected, metrics, metricsToken } = monitoring;

  app.get("/healthz", { config: { access: "public" } }, async () => ({ status: "ok" }));

  app.get("/readyz", { config: { access: "public" } }, async () => {
    if (!isDatabaseConnected()) throw new RefusalError("databaseUnavailable");
    return { status: "ok" };
  });

  // The peer's address proves nothing: behind a proxy on this host, every request is from loopback.
  if (metricsToken === undefined) return;
  app.get("/metrics", { config: { access: "operator" } }, async (request, reply) => {
    // Comparing hashes keeps the comparison's duration independent of the token.
    if (hashSecret(getBearerToken(request.headers)) !== hashSecret(metricsToken)) {
      throw new RefusalError("notFound");
    }
    const text = await metrics.metrics();
    return reply.type(metrics.contentType).send(text);
  });
}
