export type HomeParams = {
  AddGateway: { homeId: string };
  /** `sensorId` names an unpaired sensor whose values fill the form. */
  AddSensor: { homeId: string; sensorId?: string };
  SensorDetail: { homeId: string; sensorId: string };
  /** A mailed link carries no `homeId`. */
  AlertDetail: { alertId: string; homeId?: string };
  WalkTest: { homeId: string };
};
