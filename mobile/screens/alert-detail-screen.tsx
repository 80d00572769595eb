import type { ReactElement } from "react";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function AlertDetailScreen({ route }: ScreenProps<"AlertDetail">): ReactElement {
  return <ScreenShell title={route.name} />;
}
