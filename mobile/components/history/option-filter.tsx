import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { HistoryChip } from "@/components/history/history-chip";
import { OptionSheet, type SheetOption } from "@/design-system";

type OptionFilterProps<Value> = {
  name: "type" | "sensor" | "member";
  options: SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** Shown above the options while they load, or when they failed to. */
  children?: ReactNode;
};

export function OptionFilter<Value extends string>({
  name,
  options,
  value,
  onChange,
  children,
}: OptionFilterProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`history.filters.${name}.title`);
  // A sensor or member that was removed while selected has no option, but still filters.
  const valueLabel = value && (options.find((option) => option.value === value)?.label ?? title);
  return (
    <>
      <HistoryChip name={name} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet<Value | undefined>
        visible={isOpen}
        title={title}
        closeLabel={t("common.close")}
        options={[{ value: undefined, label: t(`history.filters.${name}.all`) }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      >
        {children}
      </OptionSheet>
    </>
  );
}
