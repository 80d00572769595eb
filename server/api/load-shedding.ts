import underPressure from "@fastify/under-pressure";
import type { RouteKey } from "@sillwatch/contract";
import type { FastifyInstance, onRequestAsyncHookHandler } from "fastify";
import { RefusalError } from "../domain/RefusalError";
import type { ServiceContext } from "../services/context";

/** Long enough that a single pause, such as a garbage collection, does not raise the mean delay. */
const SAMPLE_INTERVAL_MS = 2_000;

/** A delay with fewer requests than this in two samples is a pause of the host, not our load. */
export const MIN_SHEDDING_REQUEST_COUNT = 200;

const READ_THRESHOLDS = { eventLoopDelayMs: 150, waitingQueryCount: 1_000 };
const WRITE_THRESHOLDS = { eventLoopDelayMs: 600, waitingQueryCount: 3_000 };

/** Never shed, like the gateway link. The alert's screen is where a user silences it. */
const CRITICAL_ROUTES: RouteKey[] = [
  "POST /homes/:homeId/arm",
  "POST /homes/:homeId/disarm",
  "POST /alerts/:alertId/silence",
  "GET /alerts/:alertId",
];

declare module "fastify" {
  interface FastifyInstance {
    /** Counts the whole server's requests in this sample and the previous one. */
    getRecentRequestCount(): number;
  }
}

export async function registerLoadSampling(app: FastifyInstance): Promise<void> {
  let previousCount = 0;
  let currentCount = 0;
  app.server.on("request", () => {
    currentCount += 1;
  });
  const timer = setInterval(() => {
    previousCount = currentCount;
    currentCount = 0;
  }, SAMPLE_INTERVAL_MS).unref();
  app.addHook("onClose", async () => clearInterval(timer));
  app.decorate("getRecentRequestCount", () => previousCount + currentCount);
  await app.register(underPressure, { sampleInterval: SAMPLE_INTERVAL_MS });
}

/** Returns the hooks that refuse the route under overload, and make a read wait for alarms. */
export function createSheddingHooks(
  key: RouteKey,
  { pool, priorityGate }: ServiceContext,
): onRequestAsyncHookHandler[] {
  if (CRITICAL_ROUTES.includes(key)) return [];
  const isRead = key.startsWith("GET ");
  const thresholds = isRead ? READ_THRESHOLDS : WRITE_THRESHOLDS;
  const shedLoad: onRequestAsyncHookHandler = async (request) => {
    const isEventLoopSaturated =
      request.server.memoryUsage().eventLoopDelay > thresholds.eventLoopDelayMs &&
      request.server.getRecentRequestCount() >= MIN_SHEDDING_REQUEST_COUNT;
    const isOverloaded = isEventLoopSaturated || pool.waitingCount > thresholds.waitingQueryCount;
    if (isOverloaded) throw new RefusalError("overloaded");
    if (isRead) await priorityGate.yieldToUrgentWork();
  };
  return [shedLoad];
}
