import { RANGES, type Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getSensitivityView } from "@/components/sensors/sensitivity-view";
import { Badge, Banner, Card, SteppedSlider, Text } from "@/design-system";
import { translateText } from "@/i18n/keys";
import { useWrite } from "@/screens/hooks/use-write";
import { useUpdateSensorMutation } from "@/store/api/devices-api";

export function SensitivityCard({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(useUpdateSensorMutation());
  const { status, tone, icon, caption } = getSensitivityView(sensor);
  const saveSensitivity = (sensitivity: number): Promise<unknown> =>
    update.run({ sensorId: sensor.id, sensitivity });

  return (
    <Card
      accent="green"
      title={t("devices.sensitivity.title")}
      trailing={
        <View role="status">
          <Badge label={translateText(t, status)} tone={tone} icon={icon} />
        </View>
      }
    >
      <SteppedSlider
        label={t("devices.sensitivity.title")}
        decreaseLabel={t("devices.sensitivity.decrease")}
        increaseLabel={t("devices.sensitivity.increase")}
        value={sensor.sensitivity}
        fillValue={sensor.appliedSensitivity ?? undefined}
        onCommit={saveSensitivity}
        {...RANGES.sensitivity}
      />
      <Text variant="caption" color="muted">
        {translateText(t, caption)}
      </Text>
      {sensor.commandError ? (
        <Banner
          tone="red"
          message={t("devices.sensitivity.commandError")}
          detail={t("dashboard.arm.gatewayError", { error: sensor.commandError })}
          action={{
            label: t("common.retry"),
            busy: update.isPending,
            onPress: () => saveSensitivity(sensor.sensitivity),
          }}
        />
      ) : null}
    </Card>
  );
}
