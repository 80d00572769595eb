import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CustomDatesCard } from "@/components/history/custom-dates-card";
import { HistoryChip } from "@/components/history/history-chip";
import { Columns, layout, OptionRow, Sheet } from "@/design-system";
import { DATE_PRESETS, type DateSelection, toDateRange } from "@/domain/history-selection";
import type { TimeFormat } from "@/i18n/TimeFormat";

type DateFilterProps = {
  value: DateSelection | undefined;
  timeFormat: TimeFormat;
  nowMs: number;
  onChange: (value: DateSelection | undefined) => void;
};

export function DateFilter({ value, timeFormat, nowMs, onChange }: DateFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const today = timeFormat.toLocalDate(nowMs);
  const title = t("history.filters.dates.title");

  function formatDates(dates: DateSelection): string {
    if (typeof dates === "string") return t(`history.dates.presets.${dates}`);
    const from = dates.from ? timeFormat.formatDate(dates.from, nowMs) : "";
    const to = dates.to ? timeFormat.formatDate(dates.to, nowMs) : "";
    return from === to ? from : t("history.dates.range", { from, to }).trim();
  }

  function selectDates(dates: DateSelection | undefined): void {
    setIsOpen(false);
    onChange(dates);
  }

  return (
    <>
      <HistoryChip
        name="dates"
        valueLabel={value && formatDates(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        closeLabel={t("common.close")}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label={title} style={layout.stack}>
          <OptionRow
            title={t("history.filters.dates.all")}
            checked={value === undefined}
            onPress={() => selectDates(undefined)}
          />
          <Columns minColumnWidth={150}>
            {DATE_PRESETS.map((preset) => (
              <OptionRow
                key={preset}
                title={formatDates(preset)}
                checked={value === preset}
                onPress={() => selectDates(preset)}
              />
            ))}
          </Columns>
        </View>
        <CustomDatesCard
          initialRange={toDateRange(value, today)}
          today={today}
          onApply={selectDates}
        />
      </Sheet>
    </>
  );
}
