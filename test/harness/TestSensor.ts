import type { Sensor } from "@sillwatch/contract";
import type { FlushOutcome, StandInGateway } from "../../dev/stand-ins/gateway/StandInGateway";
import type { SensorDevice } from "../../dev/stand-ins/gateway/sensor-device";

/** A paired sensor. Each action resolves once its gateway has tried to deliver the report. */
export class TestSensor {
  readonly id: string;
  readonly serial: string;
  readonly name: string;

  constructor(
    sensor: Sensor,
    readonly device: SensorDevice,
    private readonly gateway: StandInGateway,
  ) {
    this.id = sensor.id;
    this.serial = sensor.serial;
    this.name = sensor.name;
  }

  /** An impact. */
  strike(level: number = 4): Promise<FlushOutcome> {
    return this.gateway.detect(this.device, "impact", level);
  }

  /** A vibration, which the gateway ignores below the sensitivity's threshold. */
  shake(level: number = 5): Promise<FlushOutcome> {
    return this.gateway.detect(this.device, "vibration", level);
  }

  open(): Promise<FlushOutcome> {
    return this.gateway.detect(this.device, "open");
  }

  close(): Promise<FlushOutcome> {
    return this.gateway.detect(this.device, "close");
  }

  reportBattery(batteryPct: number): Promise<FlushOutcome> {
    this.device.batteryPct = batteryPct;
    return this.gateway.checkIn(this.device);
  }
}
