import type { ReactElement } from "react";
import { View } from "react-native";
import type { SheetPanelProps } from "@/design-system/molecules/sheet-panel-props";

/** Has no drag gesture, which would compete with the browser's pull to refresh. */
export function SheetPanel({ header, style, children }: SheetPanelProps): ReactElement {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
