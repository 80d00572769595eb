import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FilterChip, useFontScale } from "@/design-system";
import type { HistorySelection } from "@/domain/history-selection";

type HistoryChipProps = {
  name: keyof HistorySelection;
  /** Undefined while the filter is off. */
  valueLabel: string | undefined;
  onPress: () => void;
};

const MAX_WIDTH = 176;

export function HistoryChip({ name, valueLabel, onPress }: HistoryChipProps): ReactElement {
  const { t } = useTranslation();
  const maxWidth = MAX_WIDTH * useFontScale();
  return (
    <View style={{ maxWidth }}>
      <FilterChip
        active={valueLabel !== undefined}
        label={valueLabel ?? t(`history.filters.${name}.chip`)}
        aria-label={t("history.filterLabel", {
          filter: t(`history.filters.${name}.title`),
          value: valueLabel ?? t(`history.filters.${name}.all`),
        })}
        onPress={onPress}
      />
    </View>
  );
}
