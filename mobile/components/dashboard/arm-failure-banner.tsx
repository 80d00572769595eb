import type { ArmState } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getFailureText } from "@/components/failure-view";
import { Banner } from "@/design-system";
import type { CallFailure } from "@/domain/call-outcome";
import { translateText } from "@/i18n/keys";

export type FailedArmRequest = { armState: ArmState; failure: CallFailure };

type ArmFailureBannerProps = { request: FailedArmRequest; isLive: boolean };

const DETAIL_KEYS = {
  unanswered: "dashboard.arm.readingBack",
  neverSent: "dashboard.arm.notQueued",
} as const;

/** Once the dashboard is live again, the state has been read back and the result is certain. */
export function ArmFailureBanner({
  request: { armState, failure },
  isLive,
}: ArmFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const message = translateText(t, getFailureText(failure));
  if (failure.kind === "refused") return <Banner tone="red" message={message} />;
  if (isLive) return <Banner tone="red" message={t(`dashboard.arm.notApplied.${armState}`)} />;
  return <Banner tone="red" message={message} detail={t(DETAIL_KEYS[failure.kind])} />;
}
