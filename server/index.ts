export { type RunningServer, type ServerOptions, startServer } from "./composition/start-server";
export type { AdapterFactory, AdapterHost, Adapters, PushSender } from "./domain/ports/Adapters";
export type { Clock } from "./domain/ports/Clock";
export type { SourceWarning, WeatherReport, WeatherSource } from "./domain/ports/WeatherSource";
