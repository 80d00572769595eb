import { EVENT_NAMES, type EventType, type Language } from "@sillwatch/contract";

export type CsvTexts = {
  historyHeadings: string[];
  entryRecordHeadings: string[];
  eventNames: Record<EventType, string>;
  yes: string;
  no: string;
  equipmentUnreachable: string;
  formatBattery(batteryPct: number): string;
  formatOfflineDuration(minutes: number): string;
  formatQuietPeriod(hours: number): string;
  formatPauseEnd(dateTime: string): string;
  formatLateArrival(dateTime: string): string;
};

export const CSV_TEXTS: Record<Language, CsvTexts> = {
  en: {
    historyHeadings: [
      "Time",
      "UTC offset",
      "Event",
      "Sensor",
      "Member",
      "Alarm",
      "Level",
      "Details",
      "Reviewed by",
      "Review note",
    ],
    entryRecordHeadings: [
      "Date",
      "First disarm",
      "First disarm UTC offset",
      "Disarmed by",
      "Last arm",
      "Last arm UTC offset",
      "Armed by",
      "Openings",
      "Alarms",
    ],
    eventNames: EVENT_NAMES.en,
    yes: "Yes",
    no: "No",
    equipmentUnreachable: "Equipment unreachable, so activity is unknown",
    formatBattery: (batteryPct) => `Battery at ${batteryPct}%`,
    formatOfflineDuration: (minutes) => `Offline for ${minutes} min`,
    formatQuietPeriod: (hours) => `No activity for ${hours} h`,
    formatPauseEnd: (dateTime) => `Until ${dateTime}`,
    formatLateArrival: (dateTime) => `Delayed: received ${dateTime}`,
  },
  ja: {
    historyHeadings: [
      "日時",
      "UTCとの時差",
      "イベント",
      "センサー",
      "メンバー",
      "警報",
      "強さ",
      "詳細",
      "確認した人",
      "確認メモ",
    ],
    entryRecordHeadings: [
      "日付",
      "最初の解除",
      "解除時のUTCとの時差",
      "解除した人",
      "最後の警戒開始",
      "警戒開始時のUTCとの時差",
      "警戒を開始した人",
      "開いた回数",
      "警報回数",
    ],
    eventNames: EVENT_NAMES.ja,
    yes: "はい",
    no: "いいえ",
    equipmentUnreachable: "機器と通信できないため、動きの有無は不明",
    formatBattery: (batteryPct) => `電池残量${batteryPct}%`,
    formatOfflineDuration: (minutes) => `${minutes}分間オフライン`,
    formatQuietPeriod: (hours) => `${hours}時間動きなし`,
    formatPauseEnd: (dateTime) => `${dateTime}まで`,
    formatLateArrival: (dateTime) => `遅延：${dateTime}に受信`,
  },
};
