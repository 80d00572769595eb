import type { Sensor } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PeriodOptions } from "@/components/sensors/period-options";
import { getPeriodAdvice } from "@/components/sensors/period-view";
import { Card, layout, SettingRow, SheetModal, SPACING, Spinner, Text } from "@/design-system";
import { translateText } from "@/i18n/keys";
import { useWrite } from "@/screens/hooks/use-write";
import { useGetSensorActivityQuery, useUpdateSensorMutation } from "@/store/api/devices-api";

/** The owner's row for a sensor's watch-over period, with the sheet that changes it. */
export function PeriodPicker({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const update = useWrite(useUpdateSensorMutation());
  const { id: sensorId, watchOverHours } = sensor;
  const { currentData: activity, isError } = useGetSensorActivityQuery(
    { sensorId },
    { skip: !isOpen },
  );

  function savePeriod(hours: number): void {
    setIsOpen(false);
    if (hours !== watchOverHours) void update.run({ sensorId, watchOverHours: hours });
  }

  return (
    <>
      <SettingRow
        title={t("devices.period.title")}
        trailing={<Text variant="strong">{t("common.time.hours", { count: watchOverHours })}</Text>}
        chevron="down"
        busy={update.isPending}
        onPress={() => setIsOpen(true)}
      />
      <SheetModal
        visible={isOpen}
        title={t("devices.period.title")}
        closeLabel={t("common.close")}
        onClose={() => setIsOpen(false)}
      >
        <View style={[layout.column, styles.advice]}>
          <Card tone="sand">
            {activity || isError ? (
              <Text variant="caption">
                {activity
                  ? translateText(t, getPeriodAdvice(activity, watchOverHours))
                  : t("devices.period.adviceFailed")}
              </Text>
            ) : (
              <Spinner label={t("common.loading")} />
            )}
          </Card>
        </View>
        <PeriodOptions selectedHours={watchOverHours} activity={activity} onSelect={savePeriod} />
      </SheetModal>
    </>
  );
}

const styles = StyleSheet.create({ advice: { paddingBottom: SPACING.gap } });
