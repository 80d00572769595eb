import type { GatewayStatus, HomeSummary } from "@sillwatch/contract";
import type { IconName, Tone } from "@/design-system";
import type { Protection } from "@/domain/protection";
import type { TextKey } from "@/i18n/keys";

type StatusView = { icon: IconName; statusKey: TextKey; tone?: Tone; isStriped?: boolean };

export type HomeCardView = StatusView & { gatewayIcon: IconName; gatewayKey: TextKey };

const GATEWAY_ICONS: Record<GatewayStatus | "none" | "unknown", IconName> = {
  none: "router-wireless-off",
  pairing: "router-wireless",
  online: "wifi",
  offline: "wifi-off",
  unknown: "help-circle",
};

/** Green requires `isLive`: a cached "Armed" may have been disarmed since. */
export function getHomeCardView(
  home: HomeSummary,
  protection: Protection,
  isLive: boolean,
): HomeCardView {
  const gatewayStatus =
    !isLive && home.gatewayStatus === "online" ? "unknown" : (home.gatewayStatus ?? "none");
  return {
    ...getStatusView(home, protection, isLive),
    gatewayIcon: GATEWAY_ICONS[gatewayStatus],
    gatewayKey: `homes.gateway.${gatewayStatus}`,
  };
}

function getStatusView(home: HomeSummary, protection: Protection, isLive: boolean): StatusView {
  const isArmed = home.armState === "armed";
  switch (protection) {
    case "alarm":
      return { icon: "bell-ring", statusKey: "homes.status.alarm", tone: "red" };
    case "entryDelay":
      return { icon: "timer-sand", statusKey: "homes.status.entryDelay", tone: "amber" };
    case "noGateway":
    case "gatewayPairing":
    case "gatewayOffline":
      return isArmed
        ? { icon: "shield-alert", statusKey: "homes.status.unreachable", isStriped: true }
        : { icon: "lock-open-variant", statusKey: "homes.armState.disarmed", isStriped: true };
    case "commandFailed": {
      const statusKey = isArmed ? "homes.status.armFailed" : "homes.status.disarmFailed";
      return { icon: "alert-circle", statusKey, tone: "red" };
    }
    case "arming":
    case "disarming":
      return { icon: "sync", statusKey: `homes.status.${protection}`, tone: "amber" };
    case "disarmed":
      return { icon: "lock-open-variant", statusKey: "homes.armState.disarmed" };
    case "unguarded":
      return { icon: "shield-alert", statusKey: "homes.status.unguarded", tone: "amber" };
    case "guarding":
      if (home.openSensorCount > 0) {
        return { icon: "shield-alert", statusKey: "homes.status.leftOpen", tone: "amber" };
      }
      return {
        icon: "lock",
        statusKey: "homes.armState.armed",
        tone: isLive ? "green" : undefined,
      };
  }
}
