import { type HomeWithRole, type LocalMonth, MINUTE_MS } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EntryMonth } from "@/components/records/entry-month";
import { MonthSwitcher } from "@/components/records/month-switcher";
import { usePorts } from "@/composition/PortsProvider";
import { IconButton } from "@/design-system";
import { toLocalMonth } from "@/domain/calendar";
import { useDeviceAction } from "@/screens/hooks/use-device-action";
import { useDashboard } from "@/screens/hooks/use-homes";
import { useResource } from "@/screens/hooks/use-resource";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useWrite } from "@/screens/hooks/use-write";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useExportEntryRecordsMutation, useGetEntryRecordsQuery } from "@/store/api/history-api";

export function EntryRecordsScreen({ route }: ScreenProps<"EntryRecords">): ReactElement {
  const { t } = useTranslation();
  const dashboard = useDashboard(route.params.homeId);
  if (dashboard.data) return <EntryRecords home={dashboard.data.home} />;
  return <ScreenShell title={t("settings.entryRecords")} resource={dashboard} />;
}

function EntryRecords({ home }: { home: HomeWithRole }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = usePorts();
  const runDeviceAction = useDeviceAction();
  const timeFormat = useTimeFormat(home.timezone);
  const nowMs = useServerNow(MINUTE_MS);
  const currentMonth = toLocalMonth(timeFormat.toLocalDate(nowMs));
  const [selectedMonth, setSelectedMonth] = useState<LocalMonth>();
  const month = selectedMonth ?? currentMonth;
  const query = useGetEntryRecordsQuery({ homeId: home.id, month });
  const records = useResource(query);
  const download = useWrite(useExportEntryRecordsMutation());

  async function exportMonth(): Promise<void> {
    const outcome = await download.run({ homeId: home.id, month });
    if (outcome.kind !== "accepted") return;
    await sharing.shareCsv(t("records.fileTitle", { home: home.name, month }), outcome.data.text);
  }

  return (
    <ScreenShell
      title={t("settings.entryRecords")}
      action={
        home.role === "owner" && (
          <IconButton
            icon="download"
            label={t("history.export.action")}
            busy={download.isPending}
            onPress={() => runDeviceAction(exportMonth)}
          />
        )
      }
      header={
        <MonthSwitcher
          month={month}
          currentMonth={currentMonth}
          timeFormat={timeFormat}
          onChange={setSelectedMonth}
        />
      }
      resource={records}
      timezone={home.timezone}
    >
      {({ days }) => <EntryMonth days={days} timeFormat={timeFormat} nowMs={nowMs} />}
    </ScreenShell>
  );
}
