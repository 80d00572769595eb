import type { Dashboard } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DurationCard } from "@/components/settings/duration-card";
import { DURATION_SETTINGS } from "@/components/settings/duration-settings";
import { Banner, SwitchRow } from "@/design-system";
import { useWrite } from "@/screens/hooks/use-write";
import { useUpdateHomeMutation } from "@/store/api/homes-api";

export function AlarmControls({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { home, sensors } = dashboard;
  const { t } = useTranslation();
  const updateDuration = useWrite(useUpdateHomeMutation());
  const updateVoiceWarnings = useWrite(useUpdateHomeMutation());
  const hasEntryDoor = sensors.some(({ entryDoor, watchOver }) => entryDoor && !watchOver);

  return (
    <>
      <SwitchRow
        icon="bullhorn"
        iconTone="teal"
        title={t("settings.voiceWarnings")}
        description={t("settings.voiceWarningsHint")}
        value={home.voiceWarnings}
        busy={updateVoiceWarnings.isPending}
        onValueChange={(voiceWarnings) =>
          updateVoiceWarnings.run({ homeId: home.id, voiceWarnings })
        }
      />
      {DURATION_SETTINGS.map((setting) => (
        <DurationCard
          key={setting.name}
          setting={setting}
          seconds={home[setting.name]}
          onCommit={(seconds) => updateDuration.run({ homeId: home.id, [setting.name]: seconds })}
        />
      ))}
      {!hasEntryDoor && (
        <Banner
          tone="quiet"
          message={t("settings.noEntryDoor")}
          detail={t("settings.noEntryDoorAdvice")}
        />
      )}
    </>
  );
}
