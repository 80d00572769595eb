import type { Language } from "./language";
import type { EventType } from "./wire/events";

/** Shared so that History and its CSV export name each event alike. */
export const EVENT_NAMES: Record<Language, Record<EventType, string>> = {
  en: {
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
  ja: {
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
};
