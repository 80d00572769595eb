export const WEATHER_MIGRATION = "";
