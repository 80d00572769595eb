import type { ReactElement } from "react";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function SignUpScreen({ route }: ScreenProps<"SignUp">): ReactElement {
  return <ScreenShell title={route.name} />;
}
