import type { Home } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DURATION_SETTINGS } from "@/components/settings/duration-settings";
import { StatTiles, Text } from "@/design-system";

/** The alarm settings for a member, who can read them but not change them. */
export function AlarmSummary({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const durations = DURATION_SETTINGS.map(({ name }) => ({
    label: t(`settings.durations.${name}.title`),
    value: t("common.time.seconds", { count: home[name] }),
  }));
  const voiceWarnings = {
    label: t("settings.voiceWarnings"),
    value: t(home.voiceWarnings ? "settings.on" : "settings.off"),
  };

  return (
    <>
      <StatTiles minTileWidth={130} stats={[voiceWarnings, ...durations]} />
      <Text variant="caption" color="muted">
        {t("settings.ownerOnly")}
      </Text>
    </>
  );
}
