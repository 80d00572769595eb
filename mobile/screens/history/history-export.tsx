import { LIMITS, type LocalDate } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePorts } from "@/composition/PortsProvider";
import { ConfirmSheet, IconButton } from "@/design-system";
import type { HistoryFilter } from "@/domain/history";
import { useDeviceAction } from "@/screens/hooks/use-device-action";
import { useWrite } from "@/screens/hooks/use-write";
import { useExportHistoryMutation } from "@/store/api/history-api";

type HistoryExportProps = {
  home: { id: string; name: string };
  filter: HistoryFilter;
  today: LocalDate;
};

type ExportedPart = { number: number; nextCursor: string };

export function HistoryExport({ home, filter, today }: HistoryExportProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = usePorts();
  const runDeviceAction = useDeviceAction();
  const [lastPart, setLastPart] = useState<ExportedPart | null>(null);
  const download = useWrite(useExportHistoryMutation(), { showsToast: lastPart === null });

  async function exportNextPart(): Promise<void> {
    const cursor = lastPart?.nextCursor;
    const outcome = await download.run({ homeId: home.id, ...filter, cursor });
    if (outcome.kind !== "accepted") return;
    const { text, nextCursor } = outcome.data;
    const part = (lastPart?.number ?? 0) + 1;
    const titleKey = cursor || nextCursor ? "partFileTitle" : "fileTitle";
    const title = t(`history.export.${titleKey}`, { home: home.name, date: today, part });
    await sharing.shareCsv(title, text);
    setLastPart(nextCursor ? { number: part, nextCursor } : null);
  }

  return (
    <>
      <IconButton
        icon="download"
        label={t("history.export.action")}
        busy={download.isPending}
        onPress={() => runDeviceAction(exportNextPart)}
      />
      {lastPart && (
        <ConfirmSheet
          visible
          title={t("history.export.moreTitle")}
          message={t("history.export.moreMessage", {
            rowLimit: LIMITS.csvRows,
            part: lastPart.number,
          })}
          confirmLabel={t("history.export.nextPart")}
          cancelLabel={t("common.done")}
          closeLabel={t("common.close")}
          busy={download.isPending}
          error={download.errorMessage}
          onConfirm={() => runDeviceAction(exportNextPart)}
          onClose={() => setLastPart(null)}
        />
      )}
    </>
  );
}
