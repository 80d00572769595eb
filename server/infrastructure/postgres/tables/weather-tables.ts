export type WeatherTables = unknown;
