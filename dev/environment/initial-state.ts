import { migrateDatabase } from "../../server/infrastructure/postgres/migrate";
import { provisionGateway } from "../provision-gateway";
import { createFirmwareState } from "../stand-ins/gateway/firmware-state";
import { createSensorDevice } from "../stand-ins/gateway/sensor-device";
import { SAMPLE_GATEWAY_SERIAL, SAMPLE_SENSORS } from "./sample-home";
import type { SavedGateway, SavedState } from "./saved-state";

const GATEWAYS = [
  { serial: SAMPLE_GATEWAY_SERIAL, type: "wifi", isPluggedIn: true },
  { serial: "GW3H8R5T6C2E", type: "wifi", isPluggedIn: true },
  { serial: "GW9D4N7V2F6K", type: "sim", isPluggedIn: true },
  { serial: "GW5P3X8L4J7M", type: "wifi", isPluggedIn: false },
] as const;

const SPARE_SENSOR_SERIALS = ["SN6B3T9W4H2F", "SN8E5K2R7M3A", "SN2V7J4D9N6C"];

/** Registers the sample home's devices and the spare ones, all still unpaired. */
export async function createInitialState(databaseUrl: string): Promise<SavedState> {
  await migrateDatabase(databaseUrl);
  const gateways: SavedGateway[] = [];
  for (const { serial, type, isPluggedIn } of GATEWAYS) {
    const credentials = await provisionGateway(databaseUrl, type, serial);
    gateways.push({ credentials, state: createFirmwareState(serial), isPluggedIn, isLinkUp: true });
  }
  const serials = [...SAMPLE_SENSORS.map(({ serial }) => serial), ...SPARE_SENSOR_SERIALS];
  const sensors = serials.map((serial) => createSensorDevice({ serial }));
  return { clockOffsetMs: 0, gateways, sensors, warnings: [] };
}
