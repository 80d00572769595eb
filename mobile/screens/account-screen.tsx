import type { ReactElement } from "react";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function AccountScreen({ route }: ScreenProps<"Account">): ReactElement {
  return <ScreenShell title={route.name} />;
}
