import type { Gateway } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconText } from "@/design-system";
import { joinTexts } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type GatewayStatusProps = {
  gateway: Gateway;
  /** False for cached data, which cannot say that the gateway is online now. */
  isLive: boolean;
  timeFormat: TimeFormat;
  nowMs: number;
};

const ICONS = {
  wifi: { online: "wifi", offline: "wifi-off" },
  sim: { online: "signal", offline: "network-strength-off" },
} as const;

export function GatewayStatus({
  gateway: { type, status, lastSeenAt },
  isLive,
  timeFormat,
  nowMs,
}: GatewayStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === "pairing" || lastSeenAt === null) return null;
  const age = timeFormat.formatAgeInMinutes(lastSeenAt, nowMs);
  const time = timeFormat.formatDateTime(lastSeenAt, nowMs);
  const texts =
    status === "online" && isLive
      ? [t("homes.gateway.online"), t("dashboard.gateway.seen", { age })]
      : [t("dashboard.gateway.lastSeen", { time }), age];
  return <IconText icon={ICONS[type][status]}>{joinTexts(t, texts)}</IconText>;
}
