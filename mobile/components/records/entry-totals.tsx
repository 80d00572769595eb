import type { EntryRecordDay } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatTiles } from "@/design-system";
import { sumEntryRecords } from "@/domain/entry-records";

export function EntryTotals({ days }: { days: EntryRecordDay[] }): ReactElement {
  const { t, i18n } = useTranslation();
  const totals = sumEntryRecords(days);
  return (
    <StatTiles
      minTileWidth={86}
      stats={[
        { label: t("records.totals.days"), value: totals.days },
        {
          label: t("records.totals.openings"),
          value: totals.openings.toLocaleString(i18n.language),
        },
        {
          label: t("records.totals.alarms"),
          value: totals.alarms,
          color: totals.alarms > 0 ? "red" : "text",
        },
      ]}
    />
  );
}
