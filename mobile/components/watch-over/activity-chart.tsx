import type { SensorActivity } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getActiveRanges, getActivityCells } from "@/components/watch-over/activity-chart-view";
import { Button, Card, HeatGrid, SPACING, Text } from "@/design-system";
import { joinTexts } from "@/i18n/keys";
import { moment } from "@/i18n/moment";
import type { TimeFormat } from "@/i18n/TimeFormat";

type ActivityChartProps = { activity: SensorActivity; timeFormat: TimeFormat; nowMs: number };

const AXIS_LABELS = ["0", "6", "12", "18", "24"];
const LAST_HOUR = 23;

export function ActivityChart({ activity, timeFormat, nowMs }: ActivityChartProps): ReactElement {
  const { t } = useTranslation();
  const [showsText, setShowsText] = useState(false);
  const { days, serverTime } = activity;
  const title = t("watchOver.chart.title");
  const zoneLabel = timeFormat.getZoneLabel(serverTime);
  const fetchedHour = moment.tz(serverTime, timeFormat.timezone).hour();

  function formatRanges(countsByHour: number[]): string[] {
    const ranges = getActiveRanges(countsByHour).map(({ startHour, endHour }) =>
      t("watchOver.chart.hourRange", { from: startHour, to: endHour }),
    );
    return ranges.length > 0 ? ranges : [t("watchOver.chart.noActivity")];
  }

  const dayTexts = days.map(({ date, countsByHour }) => ({
    day: timeFormat.formatDay(date, nowMs),
    ranges: formatRanges(countsByHour),
  }));
  const description = dayTexts
    .map(({ day, ranges }) =>
      t("watchOver.chart.day", { day, hours: ranges.join(t("watchOver.chart.separator")) }),
    )
    .join(" ");
  const rows = days.map((day) => ({
    label: timeFormat.formatWeekday(day.date),
    cells: getActivityCells(day.countsByHour, day === days.at(-1) ? fetchedHour : LAST_HOUR),
  }));

  return (
    <Card
      title={zoneLabel ? joinTexts(t, [title, zoneLabel]) : title}
      trailing={
        <View style={styles.toggle}>
          <Button
            variant="link"
            label={t(showsText ? "watchOver.chart.showChart" : "watchOver.chart.showText")}
            onPress={() => setShowsText(!showsText)}
          />
        </View>
      }
    >
      {showsText ? (
        dayTexts.map(({ day, ranges }) => (
          <View key={day} accessible>
            <Text variant="control">{day}</Text>
            <View style={styles.ranges}>
              {ranges.map((range) => (
                <Text key={range} variant="mono" color="muted">
                  {range}
                </Text>
              ))}
            </View>
          </View>
        ))
      ) : (
        <HeatGrid
          label={t("watchOver.chart.label", { days: description })}
          rows={rows}
          axisLabels={AXIS_LABELS}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The target keeps its full size, but takes only the title's height in the layout.
  toggle: { marginVertical: -SPACING.row, marginHorizontal: -SPACING.small },
  ranges: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.row },
});
