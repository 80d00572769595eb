import type { ReactElement } from "react";
import { type SwitchValueProps, ToggleTrack } from "@/design-system/atoms";
import { ListRow, type ListRowProps } from "@/design-system/molecules/list-row";

type SwitchRowProps = SwitchValueProps &
  Pick<ListRowProps, "title" | "description" | "icon" | "iconTone">;

/** The whole row is the switch. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      accessory={<ToggleTrack value={value} busy={rowProps.busy} />}
      {...rowProps}
    />
  );
}
