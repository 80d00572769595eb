import type { HomeSummary } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/design-system";
import { getProtection, getRunningDelay } from "@/domain/protection";
import { SilenceButton } from "@/screens/alerts/silence-button";
import type { Arming } from "@/screens/dashboard/use-arming";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

type ArmActionProps = { home: HomeSummary; arming: Arming; nowMs: number };

/** The arm card's button, for the states that need more than the toggle. */
export function ArmAction({ home, arming, nowMs }: ArmActionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const protection = getProtection(home, nowMs);

  if (protection === "alarm" && home.sirenAlertId) {
    return <SilenceButton alertId={home.sirenAlertId} />;
  }
  if ((protection === "noGateway" || protection === "gatewayPairing") && home.role === "owner") {
    return (
      <Button
        label={t(
          protection === "noGateway" ? "devices.gateway.add" : "dashboard.arm.finishPairing",
        )}
        onPress={() => navigation.navigate("AddGateway", { homeId: home.id })}
      />
    );
  }
  if (protection === "commandFailed") {
    return (
      <Button
        label={t("common.retry")}
        busy={arming.isSending}
        onPress={() => arming.setArmState(home.armState)}
      />
    );
  }
  // The entry delay has its Disarm button in the alarm bar, which does not scroll away.
  if (getRunningDelay(home, nowMs)?.kind !== "exitDelay") return null;
  return (
    <Button
      icon="lock-open-variant"
      variant="outline"
      label={t("dashboard.arm.disarm")}
      busy={arming.isSending}
      disabled={home.gatewayStatus !== "online"}
      onPress={() => arming.setArmState("disarmed")}
    />
  );
}
