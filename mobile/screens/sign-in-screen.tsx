import type { ReactElement } from "react";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function SignInScreen({ route }: ScreenProps<"SignIn">): ReactElement {
  return <ScreenShell placement="root" title={route.name} />;
}
