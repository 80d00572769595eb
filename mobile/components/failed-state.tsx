import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState } from "@/design-system";
import type { CallFailure } from "@/domain/call-outcome";

type FailedStateProps = { failure: CallFailure; isRetrying?: boolean; onRetry: () => void };

export function FailedState({ failure, isRetrying, onRetry }: FailedStateProps): ReactElement {
  const { t } = useTranslation();
  const isRefused = failure.kind === "refused";
  return (
    <EmptyState
      icon={isRefused ? "alert-circle" : "cloud-off-outline"}
      title={t(isRefused ? "common.failure.loadTitle" : "common.failure.neverSent")}
      message={isRefused ? failure.refusal.message : t("common.failure.loadAdvice")}
    >
      <Button label={t("common.retry")} busy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
