import { CHANNELS, type Channel, type EventType } from "@sillwatch/contract";
import type { Broadcast } from "../broadcast";
import { type Notice, toNoticeEvent } from "../notifications/notice";
import type { EpochMs } from "../time";
import type { Actor, EventRecord, HomeState, SensorRecord } from "./state";

/**
 * The outcome of one transaction on one home. Rules assign to the fields of `state` and append to
 * the effect lists; they do no I/O and never change `previousState`.
 */
export type Decision = {
  readonly now: EpochMs;
  readonly createId: () => string;
  readonly previousState: HomeState;
  readonly state: HomeState;
  readonly newEvents: EventRecord[];
  /** Stored events that became alarms at the end of an entry delay. */
  readonly escalatedEvents: EventRecord[];
  readonly notices: Notice[];
  /** Broadcasts beyond those that follow from the state change and the events. */
  readonly broadcasts: Broadcast[];
};

type EventOptions = { sensor?: SensorRecord; actor?: Actor | null } & Partial<
  Pick<EventRecord, "level" | "occurredAt" | "receivedAt" | "details" | "deduplicationKey">
>;

export function createDecision(state: HomeState, now: EpochMs, createId: () => string): Decision {
  return {
    now,
    createId,
    previousState: state,
    state: {
      home: { ...state.home },
      gateway: state.gateway && { ...state.gateway },
      sensors: state.sensors.map((sensor) => ({ ...sensor })),
    },
    newEvents: [],
    escalatedEvents: [],
    notices: [],
    broadcasts: [],
  };
}

export function recordEvent(
  decision: Decision,
  type: EventType,
  options: EventOptions = {},
): EventRecord {
  const event: EventRecord = {
    id: decision.createId(),
    homeId: decision.state.home.id,
    type,
    level: options.level ?? null,
    occurredAt: options.occurredAt ?? decision.now,
    receivedAt: options.receivedAt ?? decision.now,
    incidentId: null,
    sensorId: options.sensor?.id ?? null,
    sensorName: options.sensor?.name ?? null,
    userId: options.actor?.userId ?? null,
    userName: options.actor?.displayName ?? null,
    details: options.details ?? {},
    deduplicationKey: options.deduplicationKey ?? null,
  };
  decision.newEvents.push(event);
  return event;
}

export function queueNotice(
  decision: Decision,
  event: EventRecord,
  channels: readonly Channel[] = CHANNELS,
): void {
  const { name, timezone } = decision.state.home;
  decision.notices.push({ event: toNoticeEvent(event), homeName: name, timezone, channels });
}
