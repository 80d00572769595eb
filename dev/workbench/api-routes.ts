import { MINUTE_MS } from "@sillwatch/contract";
import type { FastifyInstance, RouteShorthandOptions } from "fastify";
import { advanceTime } from "../stand-ins/advance-time";
import { GATEWAY_ACTIONS, SENSOR_ACTIONS, WEATHER_ACTIONS } from "./actions";
import {
  type GatewayAction,
  type SensorAction,
  SKIP_MINUTES,
  type WeatherAction,
} from "./protocol";
import { buildSnapshot, type SnapshotSources } from "./snapshot";

export type WorkbenchContext = SnapshotSources & {
  sweep(): Promise<void>;
  saveStandIns(): Promise<void>;
};

export function registerApiRoutes(app: FastifyInstance, context: WorkbenchContext): void {
  const { clock, gateways, sensors, weather } = context.standIns;
  const gatewaySerials = gateways.map(({ credentials }) => credentials.serial);
  const sensorSerials = sensors.map(({ serial }) => serial);
  const closing = new AbortController();
  let runningSkip: Promise<void> | null = null;

  app.addHook("preClose", async () => {
    closing.abort();
    await runningSkip;
  });
  app.addHook("onSend", async (request) => {
    if (request.method === "POST") await context.saveStandIns();
  });

  app.get("/api/snapshot", () => buildSnapshot(context, runningSkip !== null));

  app.post<{ Params: { serial: string; action: GatewayAction } }>(
    "/api/gateways/:serial/:action",
    allowParams({ serial: gatewaySerials, action: Object.keys(GATEWAY_ACTIONS) }),
    async ({ params }) => {
      const gateway = gateways.find(({ credentials }) => credentials.serial === params.serial);
      if (!gateway) return;
      GATEWAY_ACTIONS[params.action](gateway);
      await gateway.sync();
    },
  );

  app.post<{ Params: { serial: string; action: SensorAction } }>(
    "/api/sensors/:serial/:action",
    allowParams({ serial: sensorSerials, action: Object.keys(SENSOR_ACTIONS) }),
    async ({ params }) => {
      const device = sensors.find(({ serial }) => serial === params.serial);
      if (!device) return;
      await Promise.all(gateways.map((gateway) => SENSOR_ACTIONS[params.action](device, gateway)));
    },
  );

  app.post<{ Params: { action: WeatherAction } }>(
    "/api/weather/:action",
    allowParams({ action: Object.keys(WEATHER_ACTIONS) }),
    async ({ params }) => {
      WEATHER_ACTIONS[params.action](weather);
      weather.notifyWatchers();
    },
  );

  app.post<{ Params: { minutes: string } }>(
    "/api/clock/:minutes",
    allowParams({ minutes: SKIP_MINUTES.map(String) }),
    async ({ params }, reply) => {
      if (runningSkip) return reply.code(409).send({ message: "The clock is still skipping." });
      const simulation = { clock, gateways, sweep: context.sweep };
      runningSkip = advanceTime(simulation, Number(params.minutes) * MINUTE_MS, closing.signal);
      await runningSkip.finally(() => {
        runningSkip = null;
      });
    },
  );
}

/** Makes a route answer 400 to a path parameter outside its list of values. */
function allowParams(values: Record<string, string[]>): RouteShorthandOptions {
  const entries = Object.entries(values).map(([name, allowed]) => [name, { enum: allowed }]);
  return { schema: { params: { type: "object", properties: Object.fromEntries(entries) } } };
}
