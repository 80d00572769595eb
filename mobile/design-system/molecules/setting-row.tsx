import type { ReactElement } from "react";
import { Icon, Spinner } from "@/design-system/atoms";
import { ListRow, type ListRowProps } from "@/design-system/molecules/list-row";

type SettingRowProps = Omit<ListRowProps, "accessory"> & {
  /** `right` opens a screen and `down` opens a picker. A row without `onPress` has no chevron. */
  chevron?: "right" | "down";
};

export function SettingRow({ chevron = "right", ...rowProps }: SettingRowProps): ReactElement {
  const chevronIcon = rowProps.onPress && (
    <Icon name={`chevron-${chevron}`} size={22} color="muted" />
  );
  return <ListRow accessory={rowProps.busy ? <Spinner /> : chevronIcon} {...rowProps} />;
}
