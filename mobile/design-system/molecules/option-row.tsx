import type { ReactElement } from "react";
import { Icon } from "@/design-system/atoms";
import { ListRow, type ListRowProps } from "@/design-system/molecules/list-row";

type OptionRowProps = Pick<
  ListRowProps,
  "title" | "subline" | "description" | "icon" | "iconTone" | "disabled"
> & {
  role?: keyof typeof INDICATOR_ICONS;
  checked: boolean;
  onPress: () => void;
};

const INDICATOR_ICONS = {
  radio: { checked: "check-circle", unchecked: "circle-outline" },
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
} as const;

export function OptionRow({ role = "radio", checked, ...rowProps }: OptionRowProps): ReactElement {
  const icons = INDICATOR_ICONS[role];
  return (
    <ListRow
      role={role}
      aria-checked={checked}
      accessory={
        checked ? <Icon name={icons.checked} /> : <Icon name={icons.unchecked} color="muted" />
      }
      {...rowProps}
    />
  );
}
