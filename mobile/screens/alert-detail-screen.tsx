import { SECOND_MS } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/design-system";
import { getSirenState } from "@/domain/alerts";
import { AlertDetail } from "@/screens/alerts/alert-detail";
import { ReviewSheet } from "@/screens/alerts/review-sheet";
import { SilenceButton } from "@/screens/alerts/silence-button";
import { useAlert } from "@/screens/alerts/use-alert";
import { useHomeSummary } from "@/screens/hooks/use-homes";
import { useServerNow } from "@/screens/hooks/use-time";
import type { ScreenProps } from "@/screens/navigation/params";
import { useGoBack, useOpenHome } from "@/screens/navigation/use-app-navigation";
import { ShownSirenContext } from "@/screens/shell/alarm-bar";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function AlertDetailScreen({ route }: ScreenProps<"AlertDetail">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const openHome = useOpenHome();
  const resource = useAlert(route.params.alertId, route.params.homeId);
  const homeId = resource.data?.homeId ?? route.params.homeId;
  const home = useHomeSummary(homeId);
  const nowMs = useServerNow(SECOND_MS);
  const sirenState = resource.data ? getSirenState(resource.data, home, nowMs) : "none";
  // Holds its own id, because a tap on another push changes the route under an open sheet.
  const [reviewAlertId, setReviewAlertId] = useState<string | null>(null);

  return (
    <>
      <ShownSirenContext value={sirenState === "sounding" ? homeId : undefined}>
        <ScreenShell
          title={t("alert.title")}
          action={
            homeId !== undefined && (
              <IconButton
                icon="home"
                label={t("alert.openHome")}
                onPress={() => openHome(homeId)}
              />
            )
          }
          resource={resource}
          timezone={resource.data?.timezone}
          footer={(alert) => (
            <>
              {(sirenState === "sounding" || sirenState === "stopOverdue") && (
                <SilenceButton alertId={alert.id} />
              )}
              {alert.reviewedAt === null ? (
                <Button
                  variant={sirenState === "ended" || sirenState === "none" ? "primary" : "outline"}
                  label={t("alert.review.action")}
                  onPress={() => setReviewAlertId(alert.id)}
                />
              ) : (
                <Button variant="outline" label={t("common.done")} onPress={goBack} />
              )}
            </>
          )}
        >
          {(alert) => (
            <AlertDetail
              key={alert.id}
              alert={alert}
              sirenState={sirenState}
              isOffline={resource.freshness === "offline"}
              nowMs={nowMs}
            />
          )}
        </ScreenShell>
      </ShownSirenContext>
      {reviewAlertId !== null && (
        <ReviewSheet alertId={reviewAlertId} onClose={() => setReviewAlertId(null)} />
      )}
    </>
  );
}
