import type { EntryRecordDay } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EntryDayCard } from "@/components/records/entry-day-card";
import { EntryTotals } from "@/components/records/entry-totals";
import { EmptyState, layout, Text } from "@/design-system";
import { hasEntries } from "@/domain/entry-records";
import type { TimeFormat } from "@/i18n/TimeFormat";

type EntryMonthProps = { days: EntryRecordDay[]; timeFormat: TimeFormat; nowMs: number };

export function EntryMonth({ days, timeFormat, nowMs }: EntryMonthProps): ReactElement {
  const { t } = useTranslation();
  if (!days.some(hasEntries)) {
    return (
      <EmptyState
        icon="clipboard-text-clock"
        title={t("records.emptyTitle")}
        message={t("records.emptyMessage")}
      />
    );
  }
  return (
    <>
      <EntryTotals days={days} />
      <View role="list" style={layout.stack}>
        {[...days].reverse().map((day) => (
          <View key={day.date} role="listitem">
            <EntryDayCard
              day={day}
              title={timeFormat.formatDay(day.date, nowMs)}
              timeFormat={timeFormat}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted" align="center">
        {t("records.openingsNote")}
      </Text>
    </>
  );
}
