import { EVENT_TYPES, MINUTE_MS } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { EVENT_STYLES } from "@/components/events/event-view";
import { DateFilter } from "@/components/history/date-filter";
import { OptionFilter } from "@/components/history/option-filter";
import { SPACING } from "@/design-system";
import type { HistorySelection } from "@/domain/history-selection";
import type { TimeFormat } from "@/i18n/TimeFormat";
import { useDashboard } from "@/screens/hooks/use-homes";
import { useResource } from "@/screens/hooks/use-resource";
import { useServerNow } from "@/screens/hooks/use-time";
import { ResourceFallback } from "@/screens/shell/resource-fallback";
import { useGetMembersQuery } from "@/store/api/members-api";

type HistoryFiltersProps = {
  homeId: string;
  selection: HistorySelection;
  timeFormat: TimeFormat;
  onChange: (selection: HistorySelection) => void;
};

export const HistoryFilters = memo(function HistoryFilters({
  homeId,
  selection,
  timeFormat,
  onChange,
}: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNow(MINUTE_MS);
  const sensors = useDashboard(homeId).data?.sensors ?? [];
  const members = useResource(useGetMembersQuery({ homeId }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <OptionFilter
        name="type"
        options={EVENT_TYPES.map((type) => ({
          value: type,
          label: t(`events.types.${type}`),
          icon: EVENT_STYLES[type].icon,
        }))}
        value={selection.type}
        onChange={(type) => onChange({ ...selection, type })}
      />
      <OptionFilter
        name="sensor"
        options={sensors.map(({ id, name, location }) => ({
          value: id,
          label: name,
          subline: location ?? undefined,
        }))}
        value={selection.sensor}
        onChange={(sensor) => onChange({ ...selection, sensor })}
      />
      <OptionFilter
        name="member"
        options={(members.data ?? []).map(({ userId, displayName, email }) => ({
          value: userId,
          label: displayName,
          subline: email,
        }))}
        value={selection.member}
        onChange={(member) => onChange({ ...selection, member })}
      >
        {members.data === undefined && <ResourceFallback resource={members} />}
      </OptionFilter>
      <DateFilter
        value={selection.dates}
        timeFormat={timeFormat}
        nowMs={nowMs}
        onChange={(dates) => onChange({ ...selection, dates })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: 6, paddingHorizontal: SPACING.gutter, paddingVertical: 2 },
});
