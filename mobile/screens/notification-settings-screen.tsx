import type { ReactElement } from "react";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function NotificationSettingsScreen({
  route,
}: ScreenProps<"NotificationSettings">): ReactElement {
  return <ScreenShell title={route.name} />;
}
