import { RANGES } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DurationSetting } from "@/components/settings/duration-settings";
import { Card, SteppedSlider, Text } from "@/design-system";

type DurationCardProps = {
  setting: DurationSetting;
  seconds: number;
  onCommit: (seconds: number) => Promise<unknown>;
};

export function DurationCard({ setting, seconds, onCommit }: DurationCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`settings.durations.${setting.name}.title`);
  return (
    <Card accent="green" title={title}>
      <Text variant="caption" color="muted">
        {t(`settings.durations.${setting.name}.hint`)}
      </Text>
      <SteppedSlider
        label={title}
        decreaseLabel={t("settings.decrease", { name: title })}
        increaseLabel={t("settings.increase", { name: title })}
        {...RANGES[setting.name]}
        step={setting.step}
        value={seconds}
        formatValue={(count) => t("common.time.seconds", { count })}
        onCommit={onCommit}
      />
    </Card>
  );
}
