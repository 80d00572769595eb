import type { SensorActivity } from "@sillwatch/contract";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import { getAlertCountText, PERIOD_HOURS } from "@/components/sensors/period-view";
import { layout, OptionRow } from "@/design-system";
import { translateText } from "@/i18n/keys";

type PeriodOptionsProps = {
  selectedHours: number;
  activity: SensorActivity | undefined;
  onSelect: (hours: number) => void;
};

const ROWS_ABOVE_SELECTION = 2.7;

/** Every watch-over period, scrolled to `selectedHours`. */
export function PeriodOptions({
  selectedHours,
  activity,
  onSelect,
}: PeriodOptionsProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    const { y, height } = nativeEvent.layout;
    const offset = Math.max(0, y - height * ROWS_ABOVE_SELECTION);
    scrollRef.current?.scrollTo({ y: offset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={t("devices.period.title")}
      style={styles.list}
      contentContainerStyle={[layout.column, layout.scrollContent, layout.stack]}
    >
      {PERIOD_HOURS.map((hours) => {
        const alertCountText = activity && getAlertCountText(activity, hours);
        return (
          <View key={hours} onLayout={hours === selectedHours ? scrollToRow : undefined}>
            <OptionRow
              title={t("devices.period.hours", { count: hours })}
              subline={alertCountText ? translateText(t, alertCountText) : undefined}
              checked={hours === selectedHours}
              onPress={() => onSelect(hours)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexBasis: 440 } });
