import {
  type DetectionType,
  type GatewayCommandsResponse,
  type GatewayEventsResponse,
  getVibrationThreshold,
  HEARTBEAT_INTERVAL_MS,
  type HeartbeatMessage,
  HOUR_MS,
  type StatusMessage,
} from "@sillwatch/contract";
import type { Clock } from "@sillwatch/server";
import { applyCommand } from "./firmware-commands";
import { applyDetection, expireTimers } from "./firmware-siren";
import { type BufferedMessage, createVolatileState, type FirmwareState } from "./firmware-state";
import type { SensorDevice } from "./sensor-device";

const FIRMWARE_VERSION = "1.0.0";
const MAX_APPLIED_COMMAND_IDS = 500;

/** The gateway's state machine. It has no I/O, timers or randomness; its output is the backlog. */
export class Firmware {
  constructor(
    private readonly state: FirmwareState,
    private readonly clock: Clock,
    private readonly sensorDevices: readonly SensorDevice[],
  ) {}

  /** Returns the state at the clock's time. */
  getState(): Readonly<FirmwareState> {
    expireTimers(this.state, this.clock.now());
    return this.state;
  }

  /** Loses the arm state and the sensors' settings. The pairing and the backlog are in flash. */
  reboot(): void {
    Object.assign(this.state, createVolatileState());
    this.state.bootCount += 1;
  }

  /** Handles a sensor's radio signal. One from an unpaired or out-of-range sensor is ignored. */
  detect(device: SensorDevice, type: DetectionType, level?: number): void {
    const { pairedSensors, arming, walkTestUntil } = this.getState();
    const sensor = pairedSensors[device.serial];
    if (!sensor || !device.isInRange) return;

    const isBelowThreshold =
      level !== undefined && level < getVibrationThreshold(sensor.sensitivity);
    if (type === "vibration" && isBelowThreshold) {
      if (walkTestUntil !== null && !arming) this.queueStatus(device, level);
      return;
    }
    applyDetection(this.state, sensor, type, this.clock.now());
    this.state.detectionCount += 1;
    const id = `${this.clock.now()}-${this.state.detectionCount}`;
    this.state.backlog.push({ ...this.readSensor(device), type, level, id });
  }

  /** Queues a check-in of `device` and schedules its next one. */
  checkIn(device: SensorDevice): void {
    const sensor = this.state.pairedSensors[device.serial];
    if (!sensor || !device.isInRange) return;
    sensor.checkInDueAt = this.clock.now() + HOUR_MS;
    this.queueStatus(device);
  }

  queueDueCheckIns(): void {
    for (const device of this.sensorDevices) {
      const sensor = this.state.pairedSensors[device.serial];
      if (sensor && sensor.checkInDueAt <= this.clock.now()) this.checkIn(device);
    }
  }

  /** Returns a heartbeat with the current time until `confirmHeartbeat` records its delivery. */
  getDueHeartbeat(): HeartbeatMessage | null {
    const { lastHeartbeatAt, bootCount } = this.state;
    if (lastHeartbeatAt !== null && this.clock.now() - lastHeartbeatAt < HEARTBEAT_INTERVAL_MS) {
      return null;
    }
    const bootId = `boot-${bootCount}`;
    return { ...this.createEnvelope(), type: "heartbeat", firmware: FIRMWARE_VERSION, bootId };
  }

  confirmHeartbeat(heartbeat: HeartbeatMessage): void {
    this.state.lastHeartbeatAt = Date.parse(heartbeat.ts);
  }

  removeFromBacklog(messages: readonly BufferedMessage[]): void {
    this.state.backlog = this.state.backlog.filter((message) => !messages.includes(message));
  }

  receiveEventsResponse({ serverTime, pairingId }: GatewayEventsResponse): void {
    this.state.serverOffsetMs = Date.parse(serverTime) - this.clock.now();
    this.adoptPairing(pairingId);
  }

  /** Applies each command once, and acknowledges it each time that it arrives. */
  receiveCommands({ commands, pairingId }: GatewayCommandsResponse): void {
    this.adoptPairing(pairingId);
    for (const command of commands) {
      const { appliedCommandIds } = this.getState();
      if (!appliedCommandIds.includes(command.id)) {
        applyCommand(this.state, command, this.clock.now());
        this.state.appliedCommandIds = [...appliedCommandIds, command.id].slice(
          -MAX_APPLIED_COMMAND_IDS,
        );
      }
      this.state.backlog.push({ ...this.createEnvelope(), type: "ack", commandId: command.id });
    }
    this.queueDueCheckIns();
  }

  private adoptPairing(pairingId: string | null): void {
    if (pairingId === this.state.pairingId) return;
    Object.assign(this.state, createVolatileState(), { pairingId, backlog: [] });
  }

  private queueStatus(device: SensorDevice, level?: number): void {
    const open = device.isOpen;
    this.state.backlog.push({ ...this.readSensor(device), type: "status", open, level });
  }

  private readSensor(device: SensorDevice): Omit<StatusMessage, "type"> {
    const { serial: sensor, batteryPct: battery, rssi } = device;
    return { ...this.createEnvelope(), sensor, battery, rssi };
  }

  private createEnvelope(): Pick<StatusMessage, "serial" | "ts"> {
    return { serial: this.state.serial, ts: new Date(this.clock.now()).toISOString() };
  }
}
