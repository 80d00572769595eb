import { type ReactElement, useState } from "react";
import { MagicCodeStep } from "@/screens/auth/magic-code-step";
import { MagicRequestStep } from "@/screens/auth/magic-request-step";
import type { ScreenProps } from "@/screens/navigation/params";

export function MagicCodeScreen({ navigation, route }: ScreenProps<"MagicCode">): ReactElement {
  const { email, code, reason } = route.params ?? {};
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);
  const isPasswordForgotten = reason === "passwordForgotten";

  function showCodeStep(nextEmail: string): void {
    navigation.setParams({ email: nextEmail });
    setIsAwaitingCode(true);
  }

  function showRequestStep(): void {
    navigation.setParams({ code: undefined });
    setIsAwaitingCode(false);
  }

  return email && (code || isAwaitingCode) ? (
    <MagicCodeStep
      key={code}
      email={email}
      linkCode={code}
      isPasswordForgotten={isPasswordForgotten}
      onChangeEmail={showRequestStep}
    />
  ) : (
    <MagicRequestStep
      initialEmail={email ?? ""}
      isPasswordForgotten={isPasswordForgotten}
      onContinue={showCodeStep}
    />
  );
}
