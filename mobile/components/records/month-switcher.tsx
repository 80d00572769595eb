import { LIMITS, type LocalMonth } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, layout, RADII, SPACING, Surface, Text } from "@/design-system";
import { addMonths } from "@/domain/calendar";
import type { TimeFormat } from "@/i18n/TimeFormat";

type MonthSwitcherProps = {
  month: LocalMonth;
  currentMonth: LocalMonth;
  timeFormat: TimeFormat;
  onChange: (month: LocalMonth) => void;
};

export function MonthSwitcher({
  month,
  currentMonth,
  timeFormat,
  onChange,
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Surface style={[layout.row, styles.bar]}>
      <IconButton
        icon="chevron-left"
        label={t("records.previousMonth")}
        disabled={month <= addMonths(currentMonth, -LIMITS.retentionMonths)}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="button" align="center" headingLevel={2} aria-live="polite" style={layout.fill}>
        {timeFormat.formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("records.nextMonth")}
        disabled={month >= currentMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACING.tight, borderRadius: RADII.hero } });
