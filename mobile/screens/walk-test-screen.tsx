import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Columns, HeroCard, NumberedSteps, Text } from "@/design-system";
import { useDashboard } from "@/screens/hooks/use-homes";
import { useWrite } from "@/screens/hooks/use-write";
import type { ScreenProps } from "@/screens/navigation/params";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { type WalkTest, WalkTestProgress } from "@/screens/walk-test/walk-test-progress";
import { WalkTestWarning } from "@/screens/walk-test/walk-test-warning";
import { useStartWalkTestMutation } from "@/store/api/devices-api";

const STEPS = ["start", "tap", "check"] as const;

export function WalkTestScreen({ route }: ScreenProps<"WalkTest">): ReactElement {
  const { homeId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const resource = useDashboard(homeId);
  const start = useWrite(useStartWalkTestMutation());
  const [walkTest, setWalkTest] = useState<WalkTest | null>(null);

  async function startWalkTest(): Promise<void> {
    const outcome = await start.run({ homeId });
    if (outcome.kind === "accepted") setWalkTest(outcome.data);
  }

  return (
    <ScreenShell
      title={t("devices.walkTest.title")}
      resource={resource}
      timezone={resource.data?.home.timezone}
      footer={
        <Columns>
          {walkTest && <Button label={t("common.done")} onPress={goBack} />}
          <Button
            variant={walkTest ? "outline" : "primary"}
            label={t(walkTest ? "devices.walkTest.restart" : "devices.walkTest.start")}
            busy={start.isPending}
            onPress={startWalkTest}
          />
        </Columns>
      }
    >
      {(dashboard) => (
        <>
          <WalkTestWarning dashboard={dashboard} />
          {walkTest ? (
            <WalkTestProgress dashboard={dashboard} walkTest={walkTest} />
          ) : (
            <WalkTestIntro sensorCount={dashboard.sensors.length} />
          )}
        </>
      )}
    </ScreenShell>
  );
}

function WalkTestIntro({ sensorCount }: { sensorCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard
        icon="walk"
        label={t("devices.walkTest.toCheck")}
        value={t("devices.walkTest.sensorCount", { count: sensorCount })}
      >
        <Text color="muted">{t("devices.walkTest.purpose")}</Text>
      </HeroCard>
      <Card accent="teal" title={t("devices.walkTest.stepsTitle")}>
        <NumberedSteps steps={STEPS.map((step) => t(`devices.walkTest.steps.${step}`))} />
      </Card>
    </>
  );
}
