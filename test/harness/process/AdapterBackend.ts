import { fileURLToPath } from "node:url";
import type { PushPayload } from "@sillwatch/contract";
import Fastify from "fastify";
import { FixedWeatherSource } from "../../../dev/stand-ins/FixedWeatherSource";

/** What an adapter of remote-adapters.js does with one call. */
export type AdapterBehavior = {
  action: "return" | "hang" | "throwError" | "throwValue" | "leakRejection";
  value?: unknown;
};

type ReceivedPush = { userIds: string[]; payload: PushPayload };

/** The push network and weather source of server processes, so its records outlive a killed one. */
export class AdapterBackend {
  readonly pushes: ReceivedPush[] = [];
  readonly weather = new FixedWeatherSource(Date);
  pushFault: AdapterBehavior | null = null;
  weatherFault: AdapterBehavior | null = null;
  failedCallCount = 0;
  private readonly app = Fastify({ forceCloseConnections: true });

  static async start(): Promise<AdapterBackend> {
    const backend = new AdapterBackend();
    backend.app.post<{ Body: ReceivedPush }>("/push", async ({ body }) => {
      if (backend.pushFault) return backend.countFailure(backend.pushFault);
      backend.pushes.push(body);
      return { action: "return" };
    });
    backend.app.post<{ Body: { lat: number; lon: number } }>("/weather", async ({ body }) => {
      if (backend.weatherFault) return backend.countFailure(backend.weatherFault);
      return { action: "return", value: await backend.weather.fetch(body) };
    });
    await backend.app.listen({ host: "127.0.0.1", port: 0 });
    return backend;
  }

  /** The variables that connect a server process to this backend. */
  get env(): Record<string, string> {
    return {
      ADAPTERS_MODULE: fileURLToPath(new URL("remote-adapters.js", import.meta.url)),
      ADAPTER_BACKEND_URL: this.app.listeningOrigin,
    };
  }

  async close(): Promise<void> {
    await this.app.close();
  }

  private countFailure(fault: AdapterBehavior): AdapterBehavior {
    this.failedCallCount += 1;
    return fault;
  }
}
