import type { HomeSummary } from "@sillwatch/contract";
import type { ContentColor, Tone } from "@/design-system";
import { isAcknowledgementOverdue } from "@/domain/acknowledgement";
import { getProtection } from "@/domain/protection";
import type { TextKey, TextRef } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

export type ArmStatusView = {
  valueKey: TextKey;
  tone?: Tone;
  isStriped?: boolean;
  headline?: TextRef & { color?: ContentColor };
  details: TextRef[];
};

export type ArmStatusContext = {
  /** The number of sensors that are not in watch-over mode. */
  securitySensorCount: number;
  isLive: boolean;
  timeFormat: TimeFormat;
  nowMs: number;
};

/** Green requires `isLive`: a cached "Armed" may have been disarmed since. */
export function getArmStatusView(home: HomeSummary, context: ArmStatusContext): ArmStatusView {
  const valueKey: TextKey = `homes.armState.${home.armState}`;
  switch (getProtection(home, context.nowMs)) {
    case "alarm":
      return {
        valueKey: "dashboard.arm.alarm",
        tone: "red",
        details: context.isLive ? [] : [{ key: "dashboard.arm.lastKnown" }],
      };
    case "entryDelay":
      return {
        valueKey,
        tone: "amber",
        headline: { key: "dashboard.arm.entryDetected" },
        details: [],
      };
    case "noGateway":
    case "gatewayPairing":
      return {
        valueKey,
        isStriped: true,
        headline: { key: `homes.gateway.${home.gatewayStatus ?? "none"}` },
        details: [{ key: `dashboard.arm.setupAdvice.${home.role}` }],
      };
    case "gatewayOffline":
      return {
        valueKey,
        isStriped: true,
        headline: { key: "homes.gateway.offline", color: "red" },
        details: [{ key: `dashboard.arm.offlineAdvice.${home.armState}` }],
      };
    case "commandFailed":
      return getFailedView(home);
    case "arming":
    case "disarming":
      return getPendingView(home, context.nowMs);
    case "unguarded":
      return {
        valueKey,
        tone: "amber",
        headline: { key: "dashboard.arm.unguarded" },
        details: [{ key: "dashboard.arm.unguardedAdvice" }],
      };
    case "disarmed":
      return { valueKey, details: getStateDetails(home, context) };
    case "guarding":
      return {
        valueKey,
        ...getGuardingView(home, context),
        details: getStateDetails(home, context),
      };
  }
}

function getGuardingView(
  { openSensorCount: count }: HomeSummary,
  { isLive }: ArmStatusContext,
): Pick<ArmStatusView, "tone" | "headline"> {
  if (!isLive) return {};
  if (count === 0) return { tone: "green" };
  return { tone: "amber", headline: { key: "dashboard.arm.leftOpen", values: { count } } };
}

function getFailedView({ armState, armError }: HomeSummary): ArmStatusView {
  const key = armState === "armed" ? "homes.status.armFailed" : "homes.status.disarmFailed";
  return {
    valueKey: "dashboard.arm.failed",
    tone: "red",
    headline: { key, color: "red" },
    details: [{ key: "dashboard.arm.gatewayError", values: { error: armError ?? "" } }],
  };
}

function getPendingView({ armState, armPendingSince }: HomeSummary, nowMs: number): ArmStatusView {
  if (isAcknowledgementOverdue(armPendingSince, nowMs)) {
    return {
      valueKey: "dashboard.arm.pending",
      tone: "red",
      headline: { key: `dashboard.arm.overdue.${armState}`, color: "red" },
      details: [{ key: `dashboard.arm.overdueAdvice.${armState}` }],
    };
  }
  return {
    valueKey: "dashboard.arm.pending",
    tone: "amber",
    details: [{ key: `dashboard.arm.waiting.${armState}` }],
  };
}

function getStateDetails(home: HomeSummary, context: ArmStatusContext): TextRef[] {
  const { securitySensorCount: count, isLive, timeFormat, nowMs } = context;
  if (!isLive) return [{ key: "dashboard.arm.lastKnown" }];
  const coverage: TextRef =
    home.armState === "armed"
      ? {
          key: "dashboard.arm.guarding",
          values: { guardingCount: home.guardingSensorCount, count },
        }
      : { key: "dashboard.arm.notGuarding" };
  if (home.armChangedAt === null) return [coverage];
  const time = timeFormat.formatDateTime(home.armChangedAt, nowMs);
  return [{ key: "dashboard.arm.since", values: { time } }, coverage];
}
