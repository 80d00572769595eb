import { pathToFileURL } from "node:url";
import type { AdapterFactory, Adapters } from "../domain/ports/Adapters";

/** Returns a factory that runs the default export of `modulePath` and checks what it returns. */
export function createModuleAdapterFactory(modulePath: string): AdapterFactory {
  return async (host) => {
    try {
      const { default: createAdapters } = await import(pathToFileURL(modulePath).href);
      assertFunction(createAdapters, "Its default export");
      return validateAdapters(await createAdapters(host));
    } catch (cause) {
      throw new Error("ADAPTERS_MODULE could not be loaded", { cause });
    }
  };
}

function validateAdapters(adapters: Adapters | undefined): Adapters {
  if (!adapters) throw new Error("Its default export must return { push, weather }");
  if (adapters.push) assertFunction(adapters.push.send, "push.send");
  if (adapters.weather) assertFunction(adapters.weather.fetch, "weather.fetch");
  return adapters;
}

function assertFunction(value: unknown, name: string): void {
  if (typeof value !== "function") throw new Error(`${name} must be a function`);
}
