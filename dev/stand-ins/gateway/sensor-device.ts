import { randomBytes } from "node:crypto";

/** The physical state of one sensor. */
export type SensorDevice = {
  serial: string;
  batteryPct: number;
  rssi: number;
  isOpen: boolean;
  /** A sensor out of range reports nothing. */
  isInRange: boolean;
};

export function createSensorDevice(overrides: Partial<SensorDevice> = {}): SensorDevice {
  return {
    serial: `SN${randomBytes(5).toString("hex").toUpperCase()}`,
    batteryPct: 82,
    rssi: -61,
    isOpen: false,
    isInRange: true,
    ...overrides,
  };
}
