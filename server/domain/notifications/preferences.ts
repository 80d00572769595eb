import { type Channel, EVENT_TYPES, type EventType, type Preferences } from "@sillwatch/contract";

/** The switches that a member has set on one channel. The others follow the defaults. */
export type Switches = Partial<Record<EventType, boolean>>;

export type PreferenceOverrides = Record<Channel, Switches>;

export const ALARM_TYPES: EventType[] = ["vibration", "impact", "open"];

const MAILED_TYPES: EventType[] = [
  ...ALARM_TYPES,
  "inactivity",
  "activityResumed",
  "gatewayOffline",
  "sensorLost",
];

const DEFAULT_TYPES: Record<Channel, Set<EventType>> = {
  push: new Set([...MAILED_TYPES, "gatewayOnline", "lowBattery", "weatherWarning"]),
  mail: new Set(MAILED_TYPES),
};

export function isTypeEnabled(
  overrides: PreferenceOverrides,
  channel: Channel,
  type: EventType,
): boolean {
  return overrides[channel][type] ?? DEFAULT_TYPES[channel].has(type);
}

export function toPreferences(overrides: PreferenceOverrides): Preferences {
  return { push: fillSwitches(overrides, "push"), mail: fillSwitches(overrides, "mail") };
}

function fillSwitches(overrides: PreferenceOverrides, channel: Channel): Preferences[Channel] {
  const entries = EVENT_TYPES.map((type) => [type, isTypeEnabled(overrides, channel, type)]);
  return Object.fromEntries(entries);
}
