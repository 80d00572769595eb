import type { Alert } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getResolutionText } from "@/components/alerts/alert-view";
import { Banner, ListRow, Text } from "@/design-system";
import { joinTexts, translateText } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type AlertNotesProps = {
  alert: Alert;
  /** The signed-in user's id. */
  userId: string | undefined;
  timeFormat: TimeFormat;
  nowMs: number;
};

/** What followed the event: its late arrival, the end of its problem, and its review. */
export function AlertNotes({ alert, userId, timeFormat, nowMs }: AlertNotesProps): ReactElement {
  const { t } = useTranslation();
  const resolution = getResolutionText(alert, timeFormat, nowMs);
  const reviewer =
    alert.reviewedBy === userId
      ? t("alert.review.byYou")
      : t("alert.review.byUser", { name: alert.reviewedByName });

  return (
    <>
      {alert.delayed && (
        <Banner
          tone="amber"
          icon="clock-alert"
          message={t("alert.delayed")}
          detail={t("alert.delayedDetail", {
            occurredAt: timeFormat.formatDateTime(alert.occurredAt, nowMs),
            receivedAt: timeFormat.formatDateTime(alert.receivedAt, nowMs),
          })}
        />
      )}
      {resolution && (
        <Banner tone="quiet" icon="check-circle" message={translateText(t, resolution)} />
      )}
      {alert.reviewedAt !== null && (
        <ListRow
          icon="check"
          iconTone="quiet"
          title={t("alert.review.reviewed")}
          subline={joinTexts(t, [reviewer, timeFormat.formatDateTime(alert.reviewedAt, nowMs)])}
        >
          {alert.reviewNote ? <Text selectable>{alert.reviewNote}</Text> : null}
        </ListRow>
      )}
    </>
  );
}
