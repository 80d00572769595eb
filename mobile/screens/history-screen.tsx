import { type LocalDate, MINUTE_MS } from "@sillwatch/contract";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { HistoryEmptyState } from "@/components/history/history-empty-state";
import { Button, IconButton } from "@/design-system";
import type { HistoryFilter } from "@/domain/history";
import { type HistorySelection, toDateRange } from "@/domain/history-selection";
import { HistoryExport } from "@/screens/history/history-export";
import { HistoryFilters } from "@/screens/history/history-filters";
import { HistoryListEnd } from "@/screens/history/history-list-end";
import { useHistoryList } from "@/screens/history/use-history-list";
import { useSlotRenderer } from "@/screens/history/use-slot-renderer";
import { useHistory } from "@/screens/hooks/use-history";
import { useHomeSummary } from "@/screens/hooks/use-homes";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import type { TabScreenProps } from "@/screens/navigation/params";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { ListScreenShell } from "@/screens/shell/list-screen-shell";

export function HistoryScreen({ homeId }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const home = useHomeSummary(homeId);
  const timeFormat = useTimeFormat(home?.timezone);
  const nowMs = useServerNow(MINUTE_MS);
  const today = timeFormat.toLocalDate(nowMs);

  const [selection, setSelection] = useState<HistorySelection>({});
  const filter = useFilter(selection, today);
  const history = useHistory(homeId, filter);
  const { slots, listProps, scrollToNewest } = useHistoryList(history, timeFormat);
  const renderSlot = useSlotRenderer(history.data, timeFormat, nowMs);
  const count = history.heldBackCount;

  function changeSelection(nextSelection: HistorySelection): void {
    setSelection(nextSelection);
    scrollToNewest();
  }

  return (
    <ListScreenShell
      {...listProps}
      placement="tab"
      title={t("common.tabs.History")}
      action={
        home?.role === "owner" && (
          <>
            <IconButton
              icon="clipboard-text-clock"
              label={t("settings.entryRecords")}
              onPress={() => navigation.navigate("EntryRecords", { homeId })}
            />
            <HistoryExport home={home} filter={filter} today={today} />
          </>
        )
      }
      header={
        <HistoryFilters
          homeId={homeId}
          selection={selection}
          timeFormat={timeFormat}
          onChange={changeSelection}
        />
      }
      resource={history}
      timezone={home?.timezone}
      role="group"
      aria-label={t("history.listLabel")}
      data={slots}
      renderItem={renderSlot}
      emptyState={
        <HistoryEmptyState
          isFiltered={Object.values(filter).some(Boolean)}
          onClearFilters={() => changeSelection({})}
        />
      }
      ListFooterComponent={slots.length > 0 ? <HistoryListEnd history={history} /> : null}
      footer={
        (count > 0 || history.hasNewer) && (
          <Button
            compact
            icon="arrow-up"
            variant={count > 0 ? "primary" : "outline"}
            label={count > 0 ? t("history.newEvents", { count }) : t("history.showNewest")}
            onPress={scrollToNewest}
          />
        )
      }
    />
  );
}

/** Returns the same object until one of its values changes. */
function useFilter(selection: HistorySelection, today: LocalDate): HistoryFilter {
  const { type, sensor, member, dates } = selection;
  const { from, to } = toDateRange(dates, today);
  return useMemo(() => ({ type, sensor, member, from, to }), [type, sensor, member, from, to]);
}
