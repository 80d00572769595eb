import { type Alert, SECOND_MS } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getAlertView } from "@/components/alerts/alert-view";
import { Countdown } from "@/components/countdown";
import { getEventView } from "@/components/events/event-view";
import { HeroCard, Text, useAnnouncement } from "@/design-system";
import type { SirenState } from "@/domain/alerts";
import { joinTexts, translateText } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type AlertHeroProps = {
  alert: Alert;
  sirenState: SirenState;
  /** The signed-in user's id. */
  userId: string | undefined;
  timeFormat: TimeFormat;
  nowMs: number;
};

export function AlertHero({
  alert,
  sirenState,
  userId,
  timeFormat,
  nowMs,
}: AlertHeroProps): ReactElement {
  const { t } = useTranslation();
  const { homeName, occurredAt, sirenUntil, sirenSeconds } = alert;
  const { icon, tone, statusKey, advice } = getAlertView(alert, sirenState);
  // The alarm and its review have their own places on this screen.
  const event = getEventView({ ...alert, alarm: false, reviewedAt: null }, userId, timeFormat);
  const subject = alert.sensorName ?? joinTexts(t, event.subline);
  const time = timeFormat.formatDateTime(occurredAt, nowMs, { seconds: true });
  useAnnouncement(joinTexts(t, [t(statusKey), ...event.title, subject]));

  return (
    <HeroCard icon={icon} tone={tone} label={t(statusKey)} value={joinTexts(t, event.title)}>
      {subject ? <Text variant="heading">{subject}</Text> : null}
      <Text variant="mono">
        {joinTexts(t, [homeName, time, timeFormat.formatAge(occurredAt, nowMs)])}
      </Text>
      {advice && <Text variant="bodyMedium">{translateText(t, advice)}</Text>}
      {sirenState === "sounding" && sirenUntil !== null && (
        <Countdown
          label={t("alert.sirenStopsIn")}
          remainingMs={Date.parse(sirenUntil) - nowMs}
          totalMs={sirenSeconds * SECOND_MS}
          tone="red"
        />
      )}
    </HeroCard>
  );
}
