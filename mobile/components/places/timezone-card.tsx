import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { getTimezoneOptions, listTimezones } from "@/components/places/timezone-options";
import { Banner, Card, OptionSheet, SettingRow, Text } from "@/design-system";

type TimezoneCardProps = {
  timezone: string;
  deviceTimezone: string;
  nowMs: number;
  error?: string;
  onChange: (timezone: string) => void;
};

export function TimezoneCard({
  timezone,
  deviceTimezone,
  nowMs,
  error,
  onChange,
}: TimezoneCardProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const timezones = isOpen ? listTimezones(t, [timezone, deviceTimezone]) : [timezone];
  const options = getTimezoneOptions(t, timezones, nowMs);
  const { label = timezone, subline } = options[0] ?? {};
  const title = t("homes.timezone.title");

  return (
    <Card accent="quiet" title={title}>
      <SettingRow
        title={label}
        subline={subline}
        aria-label={`${title}, ${label}`}
        chevron="down"
        onPress={() => setIsOpen(true)}
      />
      {error ? <Banner tone="red" message={error} /> : null}
      <Text variant="caption" color="muted">
        {t("homes.timezone.hint")}
      </Text>
      <OptionSheet
        visible={isOpen}
        title={title}
        closeLabel={t("common.close")}
        search={{ label: t("homes.timezone.search"), emptyMessage: t("homes.timezone.noMatch") }}
        options={options}
        value={timezone}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Card>
  );
}
