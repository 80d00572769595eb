import type { Home } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow, type SwitchValueProps } from "@/design-system";

type EntryDoorRowProps = SwitchValueProps & { title: string; home: Home };

export function EntryDoorRow({ home, ...rowProps }: EntryDoorRowProps): ReactElement {
  const { t } = useTranslation();
  const delays = { exitSeconds: home.exitDelaySeconds, entrySeconds: home.entryDelaySeconds };
  return <SwitchRow description={t("devices.entryDoor.description", delays)} {...rowProps} />;
}
