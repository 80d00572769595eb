import type { ArmState, Dashboard } from "@sillwatch/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Countdown } from "@/components/countdown";
import { getArmStatusView } from "@/components/dashboard/arm-status-view";
import { GatewayStatus } from "@/components/dashboard/gateway-status";
import { HeroCard, IconText, Switch, Text, useAnnouncement } from "@/design-system";
import { isSilencePending } from "@/domain/alerts";
import { getRunningDelay, isFuture, toHomeSummary } from "@/domain/protection";
import { joinTexts, translateText } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type ArmCardProps = {
  dashboard: Dashboard;
  isLive: boolean;
  isSending: boolean;
  timeFormat: TimeFormat;
  nowMs: number;
  onToggle: (armState: ArmState) => void;
  /** The button that resolves the current state, if it has one. */
  children: ReactNode;
};

export function ArmCard({
  dashboard,
  isLive,
  isSending,
  timeFormat,
  nowMs,
  onToggle,
  children,
}: ArmCardProps): ReactElement {
  const { t } = useTranslation();
  const { gateway, sensors } = dashboard;
  const home = toHomeSummary(dashboard);
  const securitySensorCount = sensors.filter(({ watchOver }) => !watchOver).length;
  const view = getArmStatusView(home, {
    securitySensorCount,
    isLive,
    timeFormat,
    nowMs,
  });
  const delay = isFuture(home.sirenUntil, nowMs) ? null : getRunningDelay(home, nowMs);
  const isArmed = home.armState === "armed";
  useAnnouncement(translateText(t, view.headline ?? { key: view.valueKey }));

  return (
    <HeroCard
      label={t("dashboard.arm.title")}
      value={t(view.valueKey)}
      tone={view.tone}
      striped={view.isStriped}
      trailing={
        <Switch
          size="large"
          icon={isArmed ? "lock" : "lock-open-outline"}
          label={t("dashboard.arm.toggle")}
          value={isArmed}
          busy={isSending}
          disabled={gateway?.status !== "online"}
          onValueChange={(value) => onToggle(value ? "armed" : "disarmed")}
        />
      }
    >
      <View role="status">
        {view.headline && (
          <Text variant="bodyBold" color={view.headline.color}>
            {translateText(t, view.headline)}
          </Text>
        )}
        {view.details.length > 0 && <Text variant="bodyMedium">{joinTexts(t, view.details)}</Text>}
      </View>
      {gateway && (
        <GatewayStatus gateway={gateway} isLive={isLive} timeFormat={timeFormat} nowMs={nowMs} />
      )}
      {isSilencePending(dashboard, nowMs) && (
        <IconText icon="volume-high">{t("alert.stopping")}</IconText>
      )}
      {delay && (
        <Countdown
          label={t(`dashboard.arm.${delay.kind}`)}
          labelVariant="bodyBold"
          remainingMs={delay.remainingMs}
          totalMs={delay.totalMs}
          tone="amber"
        />
      )}
      {children}
    </HeroCard>
  );
}
