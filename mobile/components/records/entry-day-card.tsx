import type { EntryRecordDay } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, Card, Columns, IconText, layout, Text } from "@/design-system";
import { hasEntries } from "@/domain/entry-records";
import type { TimeFormat } from "@/i18n/TimeFormat";

type EntryDayCardProps = { day: EntryRecordDay; title: string; timeFormat: TimeFormat };

const OPERATIONS = [
  { name: "firstDisarm", icon: "lock-open-variant", color: "muted" },
  { name: "lastArm", icon: "lock", color: "green" },
] as const;

export const EntryDayCard = memo(function EntryDayCard({
  day,
  title,
  timeFormat,
}: EntryDayCardProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = !hasEntries(day);
  const summary = (
    <Text variant="mono" color="muted">
      {isEmpty ? t("records.emptyDay") : t("records.openings", { count: day.openingCount })}
    </Text>
  );
  if (isEmpty) return <Card striped title={title} trailing={summary} />;

  return (
    <Card title={title} trailing={summary}>
      {(day.firstDisarm || day.lastArm) && (
        <Columns minColumnWidth={116}>
          {OPERATIONS.map(({ name, icon, color }) => {
            const operation = day[name];
            return (
              <View key={name} accessible>
                <IconText
                  icon={icon}
                  iconSize={14}
                  variant="monoLabel"
                  color={operation ? color : "muted"}
                >
                  {t(`records.${name}`)}
                </IconText>
                <Text variant="heading" color={operation ? "text" : "muted"}>
                  {operation
                    ? timeFormat.formatTime(operation.occurredAt)
                    : t("records.notRecorded")}
                </Text>
                {operation?.userName ? (
                  <Text variant="caption" color="muted">
                    {operation.userName}
                  </Text>
                ) : null}
              </View>
            );
          })}
        </Columns>
      )}
      {day.alarmCount > 0 && (
        <View style={layout.wrap}>
          <Badge
            tone="red"
            icon="bell-ring"
            label={t("records.alarms", { count: day.alarmCount })}
          />
        </View>
      )}
    </Card>
  );
});
