import {
  type Dashboard,
  type Home,
  type HomeSummary,
  isSensorGuarding,
  isSensorLeftOpen,
  SECOND_MS,
} from "@sillwatch/contract";

/** Only `guarding` may be shown as protected. */
export type Protection =
  | "alarm"
  | "entryDelay"
  | "noGateway"
  | "gatewayPairing"
  | "gatewayOffline"
  | "commandFailed"
  | "arming"
  | "disarming"
  | "disarmed"
  | "unguarded"
  | "guarding";

/** Returns the most urgent fact about `home` at the server time `nowMs`. */
export function getProtection(home: HomeSummary, nowMs: number): Protection {
  if (isFuture(home.sirenUntil, nowMs)) return "alarm";
  // An expired delay counts until the server reports the alarm or the disarm that ended it.
  if (home.entryDelayUntil !== null) return "entryDelay";
  if (home.gatewayStatus === null) return "noGateway";
  if (home.gatewayStatus === "pairing") return "gatewayPairing";
  if (home.gatewayStatus === "offline") return "gatewayOffline";
  if (home.armError !== null) return "commandFailed";
  if (home.armPending) return home.armState === "armed" ? "arming" : "disarming";
  if (home.armState === "disarmed") return "disarmed";
  return home.guardingSensorCount > 0 ? "guarding" : "unguarded";
}

export function toHomeSummary({ home, gateway, sensors, alerts }: Dashboard): HomeSummary {
  return {
    ...home,
    ...summarizeGateway(gateway),
    guardingSensorCount: sensors.filter(isSensorGuarding).length,
    openSensorCount: sensors.filter(isSensorLeftOpen).length,
    hasUnreviewedAlerts: alerts.length > 0,
  };
}

export function summarizeGateway(
  gateway: Dashboard["gateway"],
): Pick<HomeSummary, "gatewayStatus" | "sirenUntil" | "sirenAlertId"> {
  return {
    gatewayStatus: gateway?.status ?? null,
    sirenUntil: gateway?.sirenActive ? gateway.sirenUntil : null,
    sirenAlertId: gateway?.sirenActive ? gateway.sirenAlertId : null,
  };
}

export function isFuture(time: string | null, nowMs: number): boolean {
  return time !== null && Date.parse(time) > nowMs;
}

export type RunningDelay = {
  kind: "entryDelay" | "exitDelay";
  remainingMs: number;
  totalMs: number;
};

export function getRunningDelay(home: Home, nowMs: number): RunningDelay | null {
  for (const kind of ["entryDelay", "exitDelay"] as const) {
    const until = home[`${kind}Until`];
    if (until === null || !isFuture(until, nowMs)) continue;
    const totalMs = home[`${kind}Seconds`] * SECOND_MS;
    // `nowMs` can lag the server, which would start a 30 s countdown at 0:31.
    return { kind, remainingMs: Math.min(Date.parse(until) - nowMs, totalMs), totalMs };
  }
  return null;
}
