import underPressure from "@fastify/under-pressure";
import type { RouteKey } from "@sillwatch/contract";
import type { FastifyInstance, onRequestHookHandler } from "fastify";
import type pg from "pg";
import { RefusalError } from "../domain/RefusalError";

/** Long enough that a single pause, such as a garbage collection, does not raise the mean delay. */
const SAMPLE_INTERVAL_MS = 2_000;

const READ_THRESHOLDS = { eventLoopDelayMs: 150, waitingQueryCount: 1_000 };
const WRITE_THRESHOLDS = { eventLoopDelayMs: 600, waitingQueryCount: 3_000 };

/** Never shed, like the gateway link. The alert's screen is where a user silences it. */
const CRITICAL_ROUTES: RouteKey[] = [
  "POST /homes/:homeId/arm",
  "POST /homes/:homeId/disarm",
  "POST /alerts/:alertId/silence",
  "GET /alerts/:alertId",
];

export async function registerLoadSampling(app: FastifyInstance): Promise<void> {
  await app.register(underPressure, { sampleInterval: SAMPLE_INTERVAL_MS });
}

/** Returns the hooks that refuse the route under overload, before its body is read. */
export function createSheddingHooks(key: RouteKey, pool: pg.Pool): onRequestHookHandler[] {
  if (CRITICAL_ROUTES.includes(key)) return [];
  const thresholds = key.startsWith("GET ") ? READ_THRESHOLDS : WRITE_THRESHOLDS;
  const shedLoad: onRequestHookHandler = (request, _reply, done) => {
    const isOverloaded =
      request.server.memoryUsage().eventLoopDelay > thresholds.eventLoopDelayMs ||
      pool.waitingCount > thresholds.waitingQueryCount;
    done(isOverloaded ? new RefusalError("overloaded") : undefined);
  };
  return [shedLoad];
}
