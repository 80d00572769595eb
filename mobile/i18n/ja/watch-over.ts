import type { Translation } from "@/i18n/keys";

export const watchOver: Translation<"watchOver"> = {
  lastActivity: "最後の動き",
  noActivity: "記録なし",
  detections: {
    open: "{{time}}に{{sensor}}が開きました",
    close: "{{time}}に{{sensor}}が閉まりました",
    vibration: "{{time}}に{{sensor}}が動きました",
    impact: "{{time}}に{{sensor}}で衝撃がありました",
  },
  timeOnDate: "{{date}} {{time}}",
  nothingDetected: "{{sensor}}はまだ何も検知していません",
  status: {
    watching: "動きがなければ{{time}}にアラート",
    alerted: "動きがないため{{time}}にアラートを出しました",
    alertedUnknown: "{{time}}にアラートを出しました",
    paused: "{{date}}まで一時停止中",
    pausedDetail: "アラートは送られません。翌日から自動で再開します。",
    off: "このセンサーの見守りはオフです",
    unreachable: "機器と通信できないため、その後の動きは不明です",
  },
  stats: {
    today: "今日の開始",
    usual: "いつもは",
    longestGap: "最長の間隔",
    notYet: "まだ",
    hourUnit: "時間",
  },
  chart: {
    title: "過去7日間",
    label: "動きのあった時間帯。{{days}}",
    day: "{{day}}：{{hours}}。",
    hourRange: "{{from}}〜{{to}}",
    separator: "、",
    noActivity: "動きなし",
    showText: "文字で表示",
    showChart: "グラフで表示",
  },
  period: "見守り時間",
  sensorHint: "電池・電波・設定",
  pause: {
    action: "留守の間は一時停止",
    title: "見守りを一時停止",
    message:
      "旅行や入院のときに使います。停止中はこのホームの見守りアラートがすべて止まり、そのことがメンバー全員に表示されます。",
    until: "留守の最終日",
    hint: "この日が終わると、見守りは自動で再開します。",
    placeholder: "日付を選択",
    confirm: "一時停止する",
    change: "日付を変更",
    resume: "今すぐ再開",
  },
};
