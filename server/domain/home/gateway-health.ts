import { CHANNELS, HOUR_MS, SECOND_MS } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import { type Decision, queueNotice, recordEvent } from "./decision";
import type { GatewayRecord } from "./state";

const OFFLINE_MAIL_INTERVAL_MS = HOUR_MS;

/** Marks the gateway offline if its last heartbeat was at or before `heartbeatCutoff`. */
export function detectOfflineGateway(decision: Decision, heartbeatCutoff: EpochMs): void {
  const { gateway } = decision.state;
  if (gateway?.status !== "online" || (gateway.lastSeenAt ?? 0) > heartbeatCutoff) return;

  gateway.status = "offline";
  const { offlineMailedAt } = gateway;
  const isMailDue =
    offlineMailedAt === null || decision.now - offlineMailedAt >= OFFLINE_MAIL_INTERVAL_MS;
  if (isMailDue) gateway.offlineMailedAt = decision.now;
  queueNotice(decision, recordEvent(decision, "gatewayOffline"), isMailDue ? CHANNELS : ["push"]);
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
  }
  gateway.status = "online";
  gateway.lastSeenAt = Math.max(lastSeenAt, heartbeatAt);
}
