export type HomeParams = {
  AddGateway: { homeId: string };
  AddSensor: { homeId: string };
  SensorDetail: { homeId: string; sensorId: string };
  /** A mailed link carries no `homeId`. */
  AlertDetail: { alertId: string; homeId?: string };
  WalkTest: { homeId: string };
};
