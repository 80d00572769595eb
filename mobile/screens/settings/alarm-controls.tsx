import type { Dashboard } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DURATION_SETTINGS } from "@/components/settings/duration-settings";
import { SwitchRow, Text } from "@/design-system";
import { useWrite } from "@/screens/hooks/use-write";
import { DurationRow } from "@/screens/settings/duration-row";
import { useUpdateHomeMutation } from "@/store/api/homes-api";

export function AlarmControls({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { home, sensors } = dashboard;
  const { t } = useTranslation();
  const updateHome = useWrite(useUpdateHomeMutation());
  const hasEntryDoor = sensors.some(({ entryDoor, watchOver }) => entryDoor && !watchOver);

  return (
    <>
      <SwitchRow
        icon="bullhorn"
        iconTone="teal"
        title={t("settings.voiceWarnings")}
        description={t("settings.voiceWarningsHint")}
        value={home.voiceWarnings}
        busy={updateHome.isPending}
        onValueChange={(voiceWarnings) => updateHome.run({ homeId: home.id, voiceWarnings })}
      />
      {DURATION_SETTINGS.map((setting) => (
        <DurationRow key={setting.name} home={home} setting={setting} />
      ))}
      {!hasEntryDoor && (
        <Text variant="caption" color="muted">
          {t("settings.noEntryDoor")}
        </Text>
      )}
    </>
  );
}
