import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { SheetHostContext } from "@/design-system";
import { AlarmBar } from "@/screens/shell/alarm-bar";

/** Keeps a screen's open sheet from covering an alarm, or the alert that opens on top of it. */
export function ScreenSheetHost({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const host = useMemo(() => ({ isFocused, banner: <AlarmBar /> }), [isFocused]);
  return <SheetHostContext value={host}>{children}</SheetHostContext>;
}
