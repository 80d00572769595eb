import type { Translation } from "@/i18n/keys";

export const history: Translation<"history"> = {
  listLabel: "履歴（新しい順）",
  emptyTitle: "履歴はまだありません",
  emptyMessage: "センサーの検知や警戒・解除の操作が、ここに表示されます。",
  noMatchTitle: "該当する履歴なし",
  noMatchMessage: "条件を変えてお試しください。保存期間は{{months}}か月です。",
  clearFilters: "条件をクリア",
  newEvents_other: "新着{{count}}件",
  showNewest: "最新に戻る",
  end: "これより前の履歴はありません",
  pageFailed: "続きを読み込めませんでした",
  filterLabel: "{{filter}}：{{value}}",
  filters: {
    type: { title: "種類", chip: "種類", all: "すべての種類" },
    sensor: { title: "センサー", chip: "センサー", all: "すべてのセンサー" },
    member: { title: "メンバー", chip: "メンバー", all: "すべてのメンバー" },
    dates: { title: "期間", chip: "期間", all: "すべての期間" },
  },
  dates: {
    presets: { today: "今日", yesterday: "昨日", week: "7日間", month: "30日間" },
    custom: "日付を指定",
    from: "開始日",
    to: "終了日",
    anyDay: "指定なし",
    apply: "この期間を表示",
    range: "{{from}}〜{{to}}",
  },
  export: {
    action: "CSVを書き出す",
    fileTitle: "{{home}} 履歴 {{date}}",
    partFileTitle: "{{home}} 履歴 {{date}} その{{part}}",
    moreTitle: "続きの履歴があります",
    moreMessage:
      "1つのファイルは{{rowLimit, number}}行までです。{{part}}個目のファイルを書き出しました。これより古い履歴は次のファイルに入ります。",
    nextPart: "続きを書き出す",
  },
};
