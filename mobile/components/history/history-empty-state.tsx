import { LIMITS } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState } from "@/design-system";

type HistoryEmptyStateProps = { isFiltered: boolean; onClearFilters: () => void };

export function HistoryEmptyState({
  isFiltered,
  onClearFilters,
}: HistoryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (!isFiltered) {
    return (
      <EmptyState
        icon="history"
        title={t("history.emptyTitle")}
        message={t("history.emptyMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon="filter-variant"
      title={t("history.noMatchTitle")}
      message={t("history.noMatchMessage", { months: LIMITS.retentionMonths })}
    >
      <Button label={t("history.clearFilters")} onPress={onClearFilters} />
    </EmptyState>
  );
}
