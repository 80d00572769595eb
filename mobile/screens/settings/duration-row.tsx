import type { Home } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type DurationSetting, listDurationOptions } from "@/components/settings/duration-settings";
import { Figure, OptionSheet, SettingRow, Text } from "@/design-system";
import { useWrite } from "@/screens/hooks/use-write";
import { useUpdateHomeMutation } from "@/store/api/homes-api";

type DurationRowProps = { home: Home; setting: DurationSetting };

/** Uses a picker, because a thumb that scrolls the page can move a slider. */
export function DurationRow({ home, setting: { name, icon } }: DurationRowProps): ReactElement {
  const { t } = useTranslation();
  const updateHome = useWrite(useUpdateHomeMutation());
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.durations.${name}.title`);
  const formatSeconds = (count: number): string => t("common.time.seconds", { count });
  const options = listDurationOptions(name, home[name]).map((seconds) => ({
    value: seconds,
    label: formatSeconds(seconds),
  }));

  return (
    <>
      <SettingRow
        icon={icon}
        iconTone="quiet"
        title={title}
        trailing={<Figure variant="button" value={formatSeconds(home[name])} />}
        chevron="down"
        busy={updateHome.isPending}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        closeLabel={t("common.close")}
        options={options}
        value={home[name]}
        onSelect={(seconds) => updateHome.run({ homeId: home.id, [name]: seconds })}
        onClose={() => setIsOpen(false)}
      >
        <Text>{t(`settings.durations.${name}.hint`)}</Text>
      </OptionSheet>
    </>
  );
}
