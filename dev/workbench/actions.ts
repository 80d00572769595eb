import type { DetectionType } from "@sillwatch/contract";
import type { FixedWeatherSource } from "../stand-ins/FixedWeatherSource";
import type { StandInGateway } from "../stand-ins/gateway/StandInGateway";
import type { SensorDevice } from "../stand-ins/gateway/sensor-device";
import type { GatewayAction, SensorAction, WeatherAction } from "./protocol";

type SensorHandler = (device: SensorDevice, gateway: StandInGateway) => Promise<unknown>;

export const GATEWAY_ACTIONS: Record<GatewayAction, (gateway: StandInGateway) => void> = {
  plugIn: (gateway) => gateway.setPluggedIn(true),
  unplug: (gateway) => gateway.setPluggedIn(false),
  connectLink: (gateway) => {
    gateway.isLinkUp = true;
  },
  cutLink: (gateway) => {
    gateway.isLinkUp = false;
  },
};

/** Every gateway receives a sensor's signal, and only one that has paired it reacts. */
export const SENSOR_ACTIONS: Record<SensorAction, SensorHandler> = {
  shakeWeakly: createDetection("vibration", 2),
  shakeStrongly: createDetection("vibration", 5),
  strike: createDetection("impact", 4),
  open: createDetection("open"),
  close: createDetection("close"),
  drainBattery: createCheckIn({ batteryPct: 12 }),
  replaceBattery: createCheckIn({ batteryPct: 100 }),
  moveOutOfRange: createCheckIn({ isInRange: false }),
  moveIntoRange: createCheckIn({ isInRange: true }),
};

export const WEATHER_ACTIONS: Record<WeatherAction, (weather: FixedWeatherSource) => void> = {
  issueWarning: (weather) => weather.issueWarning(),
  endWarning: (weather) => weather.endWarnings(),
};

function createDetection(type: DetectionType, level?: number): SensorHandler {
  return (device, gateway) => gateway.detect(device, type, level);
}

function createCheckIn(changes: Partial<SensorDevice>): SensorHandler {
  return (device, gateway) => gateway.checkIn(Object.assign(device, changes));
}
