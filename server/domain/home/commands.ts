import type { GatewayCommand, GatewayCommandBody } from "@sillwatch/contract";
import { type EpochMs, toIsoDateTime } from "../time";
import type { Decision } from "./decision";
import type { GatewayRecord, QueuedCommand, SensorRecord } from "./state";

export const ARM_STATE_COMMAND_KEY = "armState";
export const SILENCE_COMMAND_KEY = "silence";

export function getSensorCommandKey(serial: string): string {
  return `sensor:${serial}`;
}

export function findCommand(gateway: GatewayRecord | null, key: string): QueuedCommand | undefined {
  return gateway?.commands.find((command) => command.key === key);
}

export function isCommandExpired(command: QueuedCommand, now: EpochMs): boolean {
  return command.expiresAt !== null && command.expiresAt <= now;
}

export function listDeliverableCommands(
  commands: readonly QueuedCommand[],
  now: EpochMs,
): GatewayCommand[] {
  return commands
    .filter((command) => command.error === null && !isCommandExpired(command, now))
    .map((command) => ({ id: command.id, ...command.body }));
}

/** Queues `body` in place of any command with the same `key`. Does nothing without a gateway. */
export function queueCommand(
  decision: Decision,
  key: string,
  body: GatewayCommandBody,
  expiresAt: EpochMs | null = null,
): void {
  const { gateway } = decision.state;
  if (!gateway) return;
  removeCommands(decision, (command) => command.key === key);
  gateway.commands = [
    ...gateway.commands,
    { id: decision.createId(), key, body, createdAt: decision.now, expiresAt, error: null },
  ];
}

export function removeCommands(
  decision: Decision,
  predicate: (command: QueuedCommand) => boolean,
): void {
  const { gateway } = decision.state;
  if (gateway?.commands.some(predicate)) {
    gateway.commands = gateway.commands.filter((command) => !predicate(command));
  }
}

export function queueArmStateCommand(decision: Decision): void {
  const { home } = decision.state;
  const body: GatewayCommandBody =
    home.armState === "armed"
      ? {
          cmd: "arm",
          sirenSeconds: home.sirenSeconds,
          exitDelaySeconds: home.exitDelaySeconds,
          entryDelaySeconds: home.entryDelaySeconds,
          exitDelayUntil: toIsoDateTime(home.exitDelayUntil),
        }
      : { cmd: "disarm" };
  queueCommand(decision, ARM_STATE_COMMAND_KEY, body);
}

/** Sends the sensor's settings, or its removal if it is no longer in the home. */
export function queueSensorCommand(decision: Decision, sensor: SensorRecord): void {
  queueCommand(decision, getSensorCommandKey(sensor.serial), {
    cmd: "setSensor",
    sensor: sensor.serial,
    sensitivity: sensor.sensitivity,
    watchOver: sensor.watchOverSince !== null,
    entryDoor: sensor.entryDoor,
    paired: decision.state.sensors.includes(sensor),
  });
}

/** Ignores a `commandId` that was already acknowledged, superseded or expired. */
export function acknowledgeCommand(
  decision: Decision,
  commandId: string,
  error: string | null,
): void {
  const { gateway, sensors } = decision.state;
  const command = gateway?.commands.find(({ id }) => id === commandId);
  if (!gateway || !command) return;

  const { body } = command;
  // A removed sensor has nothing left that could show the error or send the command again.
  const isSensorRemoval = body.cmd === "setSensor" && !body.paired;
  if (error !== null && !isSensorRemoval) {
    gateway.commands = gateway.commands.map((queued) =>
      queued === command ? { ...command, error } : queued,
    );
    return;
  }
  removeCommands(decision, (queued) => queued === command);
  if (body.cmd === "setSensor") {
    const sensor = sensors.find(({ serial }) => serial === body.sensor);
    if (sensor) sensor.appliedSensitivity = body.sensitivity;
  }
}
