import type { ReactElement } from "react";
import { Icon } from "@/design-system/atoms";
import { ListRow, type ListRowProps } from "@/design-system/molecules/list-row";

type OptionRowProps = Pick<ListRowProps, "title" | "subline" | "icon"> & {
  checked: boolean;
  onPress: () => void;
};

export function OptionRow({ checked, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      accessory={
        checked ? <Icon name="check-circle" /> : <Icon name="circle-outline" color="muted" />
      }
      {...rowProps}
    />
  );
}
