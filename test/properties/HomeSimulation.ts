import type { DetectionType } from "@sillwatch/contract";
import { Firmware } from "../../dev/stand-ins/gateway/Firmware";
import { createFirmwareState } from "../../dev/stand-ins/gateway/firmware-state";
import { createSensorDevice } from "../../dev/stand-ins/gateway/sensor-device";
import { applyMessages } from "../../server/domain/gateway-link/apply-messages";
import { resolveMessageTimes } from "../../server/domain/gateway-link/message-time";
import { parseMessage } from "../../server/domain/gateway-link/parse-message";
import { getArmHistoryStart } from "../../server/domain/home/arm-history";
import { listDeliverableCommands } from "../../server/domain/home/commands";
import { beginDecision } from "../../server/domain/home/deadlines";
import type { Decision, Notice } from "../../server/domain/home/decision";
import { pairGateway } from "../../server/domain/home/gateway-pairing";
import { createHomeRecord } from "../../server/domain/home/home-settings";
import { changeSensorSettings, pairSensor } from "../../server/domain/home/sensor-settings";
import type { EventRecord, HomeState } from "../../server/domain/home/state";

export const OWNER = { userId: "owner", displayName: "Owner" };
export const GATEWAY_SERIAL = "GW7K2M9Q1A4B";
export const SENSOR_SERIALS = {
  window: "SNWINDOW0001",
  entryDoor: "SNENTRYDOOR1",
  watchOver: "SNWATCHOVER1",
};
export type SensorKind = keyof typeof SENSOR_SERIALS;

const PAIRED_AT = Date.parse("2026-01-01T00:00:00Z");
const START_TIME = Date.parse("2026-03-02T00:00:00Z");

/** Connects the server's rules to the stand-in firmware in memory. The test moves each message. */
export class HomeSimulation {
  now = PAIRED_AT;
  state: HomeState;
  readonly events = new Map<string, EventRecord>();
  readonly notices: Notice[] = [];
  readonly firmware: Firmware;
  private readonly devices = Object.values(SENSOR_SERIALS).map((serial) =>
    createSensorDevice({ serial }),
  );
  private idCount = 0;

  constructor(gatewayClockErrorMs: number) {
    const gatewayClock = { now: () => this.now + gatewayClockErrorMs };
    this.firmware = new Firmware(createFirmwareState(GATEWAY_SERIAL), gatewayClock, this.devices);
    const identity = { id: "home", ownerId: OWNER.userId };
    const home = createHomeRecord(identity, { name: "Apartment", timezone: "UTC" }, this.now);
    this.state = { home, gateway: null, sensors: [] };
    this.decide((decision) => {
      pairGateway(decision, { serial: GATEWAY_SERIAL, type: "sim" });
      for (const [name, serial] of Object.entries(SENSOR_SERIALS)) {
        const sensor = pairSensor(decision, { serial, name, entryDoor: name === "entryDoor" });
        changeSensorSettings(decision, sensor, { watchOver: name === "watchOver" });
      }
    });
    this.now = START_TIME;
    this.synchronize();
  }

  decide(rule: (decision: Decision) => void) {
    const decision = beginDecision(this.state, this.now, () => `id-${++this.idCount}`);
    rule(decision);
    // The JSON round trip stands for storage, and breaks shared references as storage does.
    const stored = JSON.parse(JSON.stringify(decision));
    this.state = stored.state;
    this.notices.push(...stored.notices);
    for (const event of [...stored.newEvents, ...stored.escalatedEvents]) {
      this.events.set(event.id, event);
    }
  }

  detect(kind: SensorKind, type: DetectionType) {
    const device = this.devices.find(({ serial }) => serial === SENSOR_SERIALS[kind]);
    this.firmware.detect(device, type, 5);
  }

  postMessages(messages: readonly unknown[]) {
    this.decide((decision) => {
      const { home, gateway } = decision.state;
      const parsedMessages = messages.map((message) => parseMessage(message, this.now));
      const timedMessages = resolveMessageTimes(gateway, parsedMessages);
      const earliestTime = Math.min(...timedMessages.map(({ occurredAt }) => occurredAt));
      const historyStart = getArmHistoryStart(home, earliestTime) ?? Number.POSITIVE_INFINITY;
      const events = [...this.events.values()];
      applyMessages(decision, timedMessages, {
        armHistory: events.filter(
          ({ type, occurredAt }) => /^(dis)?armed$/.test(type) && occurredAt >= historyStart,
        ),
        storedKeys: events.flatMap(({ deduplicationKey }) => deduplicationKey ?? []),
      });
    });
  }

  sendHeartbeat() {
    const heartbeat = this.firmware.getDueHeartbeat();
    if (!heartbeat) return;
    this.postMessages([heartbeat]);
    this.firmware.confirmHeartbeat(heartbeat);
    const serverTime = new Date(this.now).toISOString();
    this.firmware.receiveEventsResponse({
      serverTime,
      pairingId: this.state.gateway.id,
      rejected: [],
    });
  }

  /** When the response is lost, the firmware keeps the backlog and repeats it later. */
  sendBacklog({ isResponseLost = false, isReversed = false } = {}) {
    const backlog = [...this.firmware.getState().backlog];
    this.postMessages(isReversed ? backlog.toReversed() : backlog);
    if (!isResponseLost) this.firmware.removeFromBacklog(backlog);
  }

  dropAcknowledgements() {
    const { backlog } = this.firmware.getState();
    this.firmware.removeFromBacklog(backlog.filter(({ type }) => type === "ack"));
  }

  pollCommands() {
    const { id: pairingId, commands } = this.state.gateway;
    this.firmware.receiveCommands({
      commands: listDeliverableCommands(commands, this.now),
      pairingId,
    });
  }

  synchronize() {
    this.sendHeartbeat();
    this.sendBacklog();
    this.pollCommands();
    this.sendBacklog();
  }
}
