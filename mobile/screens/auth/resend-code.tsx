import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button } from "@/design-system";
import type { Write } from "@/screens/hooks/use-write";

type ResendCodeProps<Args> = { write: Write<Args, unknown>; args: Args; onResent: () => void };

export function ResendCode<Args>({ write, args, onResent }: ResendCodeProps<Args>): ReactElement {
  const { t } = useTranslation();
  const [hasResent, setHasResent] = useState(false);

  async function resendCode(): Promise<void> {
    setHasResent(false);
    const outcome = await write.run(args);
    if (outcome.kind !== "accepted") return;
    setHasResent(true);
    onResent();
  }

  return (
    <>
      {hasResent && (
        <Banner
          announce
          tone="quiet"
          icon="email-check"
          message={t("auth.code.resent")}
          detail={t("auth.code.resentAdvice")}
        />
      )}
      {write.errorMessage ? <Banner tone="red" message={write.errorMessage} /> : null}
      <Button
        variant="link"
        label={t("auth.code.resend")}
        busy={write.isPending}
        onPress={resendCode}
      />
    </>
  );
}
