import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, layout, SectionLabel, SPACING } from "@/design-system";
import { ArmSection } from "@/screens/dashboard/arm-section";
import { DeliveryNotices } from "@/screens/dashboard/delivery-notices";
import { SensorListEnd } from "@/screens/dashboard/sensor-list-end";
import { UnreviewedAlerts } from "@/screens/dashboard/unreviewed-alerts";
import { useSensorRenderer } from "@/screens/dashboard/use-sensor-renderer";
import { WarningBanner } from "@/screens/dashboard/warning-banner";
import { WatchOverSection } from "@/screens/dashboard/watch-over-section";
import { WeatherSection } from "@/screens/dashboard/weather-section";
import { useDashboard, useHomeSummary } from "@/screens/hooks/use-homes";
import type { TabScreenProps } from "@/screens/navigation/params";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { ListScreenShell } from "@/screens/shell/list-screen-shell";

const INITIAL_ROW_COUNT = 10;

export function DashboardScreen({ homeId }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resource = useDashboard(homeId);
  const summary = useHomeSummary(homeId);
  const dashboard = resource.data;
  const home = dashboard?.home ?? summary;
  const renderSensor = useSensorRenderer(dashboard);
  // FlatList puts its footer after the last mounted row, where it would hide the remaining sensors.
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const showsFooter = dashboard && (hasReachedEnd || dashboard.sensors.length <= INITIAL_ROW_COUNT);

  // Only one banner precedes the arm card, so that the toggle never needs scrolling to.
  return (
    <ListScreenShell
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
      ListHeaderComponent={
        dashboard && (
          <View style={[layout.stack, styles.header]}>
            <WarningBanner home={dashboard.home} warnings={dashboard.warnings} />
            <ArmSection dashboard={dashboard} isLive={resource.freshness === "live"} />
            <UnreviewedAlerts alerts={dashboard.alerts} timezone={dashboard.home.timezone} />
            <DeliveryNotices hasPushSender={dashboard.capabilities.push} />
            <WatchOverSection dashboard={dashboard} />
            <SectionLabel>{t("dashboard.sensors.title")}</SectionLabel>
          </View>
        )
      }
      data={dashboard?.sensors}
      renderItem={renderSensor}
      initialNumToRender={INITIAL_ROW_COUNT}
      onEndReachedThreshold={2}
      onEndReached={() => setHasReachedEnd(dashboard !== undefined)}
      ListFooterComponent={
        showsFooter ? (
          <View style={[layout.stack, dashboard.sensors.length > 0 && styles.footer]}>
            <SensorListEnd dashboard={dashboard} />
            <WeatherSection
              home={dashboard.home}
              weather={dashboard.weather}
              capabilities={dashboard.capabilities}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.gap },
  footer: { paddingTop: SPACING.gap },
});
