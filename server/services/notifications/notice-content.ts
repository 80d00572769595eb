import {
  buildAppLink,
  type Language,
  type LocalDate,
  MINUTE_MS,
  type PushPayload,
} from "@sillwatch/contract";
import type { MailContent, MailTone } from "../../domain/notifications/mail-content";
import {
  getAlertId,
  isAlarmOrInactivity,
  isUrgent,
  type NoticeEvent,
  type QueuedNotice,
} from "../../domain/notifications/notice";
import type { EpochMs } from "../../domain/time";
import { isEventDelayed } from "../../domain/views/event-view";
import { ENGLISH_NOTICE_TEXTS } from "../../i18n/notices/en";
import { JAPANESE_NOTICE_TEXTS } from "../../i18n/notices/ja";
import type { NoticeText, NoticeTexts } from "../../i18n/notices/notice-texts";
import { toLocalTime } from "../../infrastructure/time-zones";

const TEXTS: Record<Language, NoticeTexts> = {
  en: ENGLISH_NOTICE_TEXTS,
  ja: JAPANESE_NOTICE_TEXTS,
};

/** An alarm that waited this long in the queue is marked as delayed. It exceeds any entry delay. */
const LATE_SEND_AFTER_MS = 5 * MINUTE_MS;

const MAIL_TONES: Partial<Record<NoticeEvent["type"], MailTone>> = {
  vibration: "red",
  impact: "red",
  open: "red",
  armed: "green",
  inactivity: "amber",
  gatewayOffline: "amber",
  lowBattery: "amber",
  sensorLost: "amber",
  weatherWarning: "amber",
  activityResumed: "sand",
  watchOverPaused: "sand",
  watchOverResumed: "sand",
};

export function buildPushPayload(
  notice: QueuedNotice,
  language: Language,
  now: EpochMs,
): PushPayload {
  const { event, homeName } = notice;
  const { heading, body } = describeNotice(notice, TEXTS[language], now);
  return {
    eventId: event.id,
    homeId: event.homeId,
    type: event.type,
    title: TEXTS[language].formatTitle(heading, homeName),
    body,
    urgent: isUrgent(event),
    collapseKey: getAlertId(event),
  };
}

export function buildNoticeMailContent(
  notice: QueuedNotice,
  language: Language,
  now: EpochMs,
  publicUrl: string,
): MailContent {
  const { event, homeName, timezone } = notice;
  const texts = TEXTS[language];
  const { heading, body } = describeNotice(notice, texts, now);
  const opensAlert = isAlarmOrInactivity(event);
  return {
    language,
    tone: MAIL_TONES[event.type] ?? "neutral",
    subject: texts.formatTitle(heading, homeName),
    label: homeName,
    heading,
    body,
    buttonLabel: opensAlert ? texts.openAlert : texts.openHome,
    link: buildAppLink(
      publicUrl,
      opensAlert
        ? { screen: "alert", alertId: event.id }
        : { screen: "home", homeId: event.homeId },
    ),
    footer: texts.formatMailFooter(homeName, timezone),
  };
}

function describeNotice(
  { event, timezone }: QueuedNotice,
  texts: NoticeTexts,
  now: EpochMs,
): NoticeText {
  const { pausedUntil } = event.details;
  const text = texts.events[event.type]({
    ...event.details,
    sensorName: event.sensorName ?? "",
    userName: event.userName ?? null,
    time: formatTime(event.occurredAt, timezone, texts, now),
    // `pausedUntil` is the exclusive end of the last paused day.
    lastPausedDate: pausedUntil
      ? formatDate(toLocalTime(Date.parse(pausedUntil) - 1, timezone).date, texts)
      : "",
  });
  const isAlarmSentLate = event.incidentId !== null && now - event.receivedAt > LATE_SEND_AFTER_MS;
  return isEventDelayed(event) || isAlarmSentLate ? texts.markDelayed(text) : text;
}

function formatTime(
  occurredAt: EpochMs,
  timezone: string,
  texts: NoticeTexts,
  now: EpochMs,
): string {
  const { date, time } = toLocalTime(occurredAt, timezone);
  const hoursAndMinutes = time.slice(0, "HH:mm".length);
  const isToday = date === toLocalTime(now, timezone).date;
  return isToday ? hoursAndMinutes : texts.formatDateTime(formatDate(date, texts), hoursAndMinutes);
}

function formatDate(date: LocalDate, texts: NoticeTexts): string {
  const [, month, day] = date.split("-");
  return texts.formatDate(Number(month), Number(day));
}
