import type { EventType, Language } from "@sillwatch/contract";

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
    eventNames: {
      vibration: "Vibration",
      impact: "Impact",
      open: "Opened",
      close: "Closed",
      armed: "Armed",
      disarmed: "Disarmed",
      sirenSilenced: "Siren silenced",
      inactivity: "No activity",
      activityResumed: "Activity resumed",
      watchOverPaused: "Watch-over paused",
      watchOverResumed: "Watch-over resumed",
      gatewayOffline: "Gateway offline",
      gatewayOnline: "Gateway online",
      lowBattery: "Low battery",
      sensorLost: "Sensor lost",
      weatherWarning: "Weather warning",
    },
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
      "アラーム",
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
      "アラーム回数",
    ],
    eventNames: {
      vibration: "振動",
      impact: "衝撃",
      open: "開きました",
      close: "閉まりました",
      armed: "警戒開始",
      disarmed: "警戒解除",
      sirenSilenced: "サイレン停止",
      inactivity: "動きなし",
      activityResumed: "動きを再び確認",
      watchOverPaused: "見守りを一時停止",
      watchOverResumed: "見守りを再開",
      gatewayOffline: "ゲートウェイがオフライン",
      gatewayOnline: "ゲートウェイがオンライン",
      lowBattery: "電池残量低下",
      sensorLost: "センサー応答なし",
      weatherWarning: "気象警報",
    },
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
