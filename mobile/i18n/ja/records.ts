import type { Translation } from "@/i18n/keys";

export const records: Translation<"records"> = {
  previousMonth: "前の月",
  nextMonth: "次の月",
  firstDisarm: "最初の解除",
  lastArm: "最後の警戒",
  notRecorded: "なし",
  totals: { days: "利用日数", openings: "開閉回数", alarms: "警報" },
  openings_other: "開閉{{count, number}}回",
  alarms_other: "警報{{count, number}}件",
  emptyDay: "記録なし",
  emptyTitle: "この月の記録なし",
  emptyMessage: "日ごとの最初の解除、最後の警戒、開閉回数、警報がここに表示されます。",
  openingsNote: "センサーでは誰が開けたかはわからないため、開閉は回数のみ記録します。",
  fileTitle: "{{home}} 入退室記録 {{month}}",
};
