import type { Dashboard, RouteResponses } from "@sillwatch/contract";
import { SECOND_MS, WALK_TEST_DURATION_MS } from "@sillwatch/contract";
import { type ReactElement, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Countdown } from "@/components/countdown";
import { WalkTestRow } from "@/components/walk-test/walk-test-row";
import { usePorts } from "@/composition/PortsProvider";
import { HeroCard, SectionLabel, Text, useAnnouncement } from "@/design-system";
import { getWalkTestResult } from "@/domain/sensors";
import { useServerNow } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

export type WalkTest = RouteResponses["POST /homes/:homeId/walk-test"];

type WalkTestProgressProps = { dashboard: Dashboard; walkTest: WalkTest };

export function WalkTestProgress({
  dashboard: { home, sensors },
  walkTest: { startedAt, until },
}: WalkTestProgressProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const navigation = useAppNavigation();
  const remainingMs = Date.parse(until) - useServerNow(SECOND_MS);
  const results = sensors.map((sensor) => getWalkTestResult(sensor, startedAt));
  const passedCount = results.filter((result) => result === "passed").length;
  const isComplete = passedCount > 0 && passedCount === sensors.length;
  const total = t("devices.walkTest.total", { count: sensors.length });
  const openSensor = useCallback(
    (sensorId: string) => navigation.navigate("SensorDetail", { homeId: home.id, sensorId }),
    [navigation, home.id],
  );

  // The user is looking at a window, not at the phone.
  useAnnouncement(`${passedCount}${total}`);
  useEffect(() => {
    if (passedCount > 0) haptics.play("success");
  }, [passedCount, haptics]);

  return (
    <>
      <HeroCard label={t("devices.walkTest.progress")} value={passedCount} unit={total}>
        <Text role="status" variant="bodyMedium">
          {t(isComplete ? "devices.walkTest.complete" : "devices.walkTest.steps.tap")}
        </Text>
        {remainingMs > 0 ? (
          <Countdown
            label={t("devices.walkTest.endsIn")}
            remainingMs={remainingMs}
            totalMs={WALK_TEST_DURATION_MS}
            tone="quiet"
          />
        ) : (
          <Text variant="mono">{t("devices.walkTest.ended")}</Text>
        )}
      </HeroCard>
      <SectionLabel>{t("dashboard.sensors.title")}</SectionLabel>
      {sensors.map((sensor) => (
        <WalkTestRow key={sensor.id} sensor={sensor} startedAt={startedAt} onOpen={openSensor} />
      ))}
    </>
  );
}
