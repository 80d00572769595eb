import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/design-system";
import { ArmSection } from "@/screens/dashboard/arm-section";
import { DeliveryNotices } from "@/screens/dashboard/delivery-notices";
import { SensorSection } from "@/screens/dashboard/sensor-section";
import { UnreviewedAlerts } from "@/screens/dashboard/unreviewed-alerts";
import { WarningBanner } from "@/screens/dashboard/warning-banner";
import { WatchOverSection } from "@/screens/dashboard/watch-over-section";
import { WeatherSection } from "@/screens/dashboard/weather-section";
import { useDashboard, useHomeSummary } from "@/screens/hooks/use-homes";
import type { TabScreenProps } from "@/screens/navigation/params";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function DashboardScreen({ homeId }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resource = useDashboard(homeId);
  const summary = useHomeSummary(homeId);
  const home = resource.data?.home ?? summary;

  // Only one banner precedes the arm card, so that the toggle never needs scrolling to.
  return (
    <ScreenShell
      placement="tab"
      title={home?.name ?? t("common.tabs.Dashboard")}
      action={
        <IconButton
          icon="swap-horizontal"
          label={t("dashboard.switchHome")}
          onPress={() => navigation.navigate("HomeList", undefined, { pop: true })}
        />
      }
      resource={resource}
      timezone={home?.timezone}
    >
      {(dashboard) => (
        <>
          <WarningBanner home={dashboard.home} warnings={dashboard.warnings} />
          <ArmSection dashboard={dashboard} isLive={resource.freshness === "live"} />
          <UnreviewedAlerts alerts={dashboard.alerts} timezone={dashboard.home.timezone} />
          <DeliveryNotices hasPushSender={dashboard.capabilities.push} />
          <WatchOverSection dashboard={dashboard} />
          <SensorSection dashboard={dashboard} />
          <WeatherSection
            home={dashboard.home}
            weather={dashboard.weather}
            capabilities={dashboard.capabilities}
          />
        </>
      )}
    </ScreenShell>
  );
}
