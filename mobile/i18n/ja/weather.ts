import type { Translation } from "@/i18n/keys";

export const weather: Translation<"weather"> = {
  forecast: "天気予報",
  now: "現在",
  lastKnown: "最後に取得した天気",
  updated: "最終更新 {{age}}",
  days: { today: "今日", tomorrow: "明日" },
  high: "最高",
  low: "最低",
  precipitation: "降水確率",
  conditions: {
    clear: "晴れ",
    cloudy: "くもり",
    rain: "雨",
    snow: "雪",
    storm: "荒天",
    fog: "霧",
  },
  setLocation: "場所を設定",
  askOwner: "場所はオーナーが「設定」から登録できます。",
  warnings: {
    title: "発表中の警報・注意報",
    none: "発表中の警報・注意報はありません",
    severity: "危険度：{{severity}}",
    validity: "{{from}}から{{until}}まで",
    severities: { minor: "低い", moderate: "中程度", severe: "高い", extreme: "極めて高い" },
  },
};
