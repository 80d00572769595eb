import type { ReactElement } from "react";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function SensorDetailScreen({ route }: ScreenProps<"SensorDetail">): ReactElement {
  return <ScreenShell title={route.name} />;
}
