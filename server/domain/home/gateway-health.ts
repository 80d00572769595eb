import { CHANNELS, HOUR_MS, SECOND_MS } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import { type Decision, queueNotice, recordEvent } from "./decision";
import { scheduleLostRechecks } from "./sensor-health";
import type { GatewayRecord } from "./state";

const OFFLINE_MAIL_INTERVAL_MS = HOUR_MS;

/** Marks the gateway offline if its last heartbeat was at or before `heartbeatCutoff`. */
export function detectOfflineGateway(decision: Decision, heartbeatCutoff: EpochMs): void {
  const { gateway } = decision.state;
  if (gateway?.status !== "online" || (gateway.lastSeenAt ?? 0) > heartbeatCutoff) return;

  gateway.status = "offline";
  const event = recordEvent(decision, "gatewayOffline");
  queueNotice(decision, event, ["push"]);
  const { offlineMailedAt } = gateway;
  const dueAt =
    offlineMailedAt === null ? decision.now : offlineMailedAt + OFFLINE_MAIL_INTERVAL_MS;
  decision.state.home.deferredOfflineMail = { event, dueAt };
}

/** Mails the current outage, unless the last offline mail went out less than an hour ago. */
export function queueDueOfflineMail(decision: Decision): void {
  const { home, gateway } = decision.state;
  if (!gateway || !home.deferredOfflineMail || home.deferredOfflineMail.dueAt > decision.now)
    return;

  queueNotice(decision, home.deferredOfflineMail.event, ["mail"]);
  gateway.offlineMailedAt = decision.now;
  home.deferredOfflineMail = null;
}

export function markGatewayOnline(
  decision: Decision,
  gateway: GatewayRecord,
  heartbeatAt: EpochMs,
): void {
  const lastSeenAt = gateway.lastSeenAt ?? heartbeatAt;
  if (gateway.status === "offline") {
    const offlineSeconds = Math.round((heartbeatAt - lastSeenAt) / SECOND_MS);
    const event = recordEvent(decision, "gatewayOnline", { details: { offlineSeconds } });
    const wasOutageMailed = (gateway.offlineMailedAt ?? 0) > lastSeenAt;
    queueNotice(decision, event, wasOutageMailed ? CHANNELS : ["push"]);
    decision.state.home.deferredOfflineMail = null;
    scheduleLostRechecks(decision, lastSeenAt);
  }
  gateway.status = "online";
  gateway.lastSeenAt = Math.max(lastSeenAt, heartbeatAt);
}
