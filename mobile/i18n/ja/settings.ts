import type { Translation } from "@/i18n/keys";

export const settings: Translation<"settings"> = {
  sections: { alarm: "音と猶予時間", home: "このホーム" },
  ownerOnly: "変更できるのはオーナーだけです。",
  on: "オン",
  off: "オフ",
  durations: {
    sirenSeconds: {
      title: "サイレンの長さ",
      hint: "誰も止めないときに、サイレンが鳴り続ける時間です。",
    },
    exitDelaySeconds: { title: "外出猶予", hint: "警戒を始めてから、出入口を出るまでの時間です。" },
    entryDelaySeconds: {
      title: "帰宅猶予",
      hint: "出入口を開けてから、解除するまでの時間です。衝撃はすぐに警報になります。",
    },
  },
  noEntryDoor:
    "出入口のセンサーがまだありません。猶予を使うには、センサーの画面で「出入口として使う」をオンにしてください。",
  voiceWarnings: "音声でお知らせ",
  voiceWarningsHint: "気象警報を読み上げます",
  rename: "ホームの名前を変更",
  homeName: "ホームの名前",
  location: "場所とタイムゾーン",
  walkTestHint: "センサーの反応を確認",
  entryRecords: "入退室記録",
  entryRecordsHint: "日ごとの解除と警戒",
  gateway: {
    title: "ゲートウェイ",
    type: "種類",
    serial: "シリアル番号",
    firmware: "ファームウェア",
    lastSeen: "最終通信",
    notReported: "未受信",
    status: {
      pairing: "ペアリング中",
      online: "オンライン",
      offline: "オフライン",
      unknown: "未確認",
    },
    replace: {
      button: "交換",
      action: "取り外して次へ",
      title: "ゲートウェイを交換しますか？",
      message:
        "先に今のゲートウェイを取り外します。警戒は解除され、新しいゲートウェイがつながるまでホームは守られません。センサーと履歴は残ります。",
    },
    remove: {
      button: "取り外す",
      action: "ゲートウェイを取り外す",
      title: "ゲートウェイを取り外しますか？",
      message:
        "警戒は解除され、ゲートウェイを追加するまでセンサーの検知は届きません。センサーと履歴は残ります。",
    },
  },
  delete: {
    action: "ホームを削除",
    title: "ホームを削除しますか？",
    message:
      "「{{name}}」の履歴と入退室記録はすべて削除され、機器のペアリングも解除されます。ほかのメンバーも使えなくなります。この操作は取り消せません。",
  },
  notifications: {
    title: "通知",
    hint: "プッシュ、メール、テスト",
    scope: "「{{name}}」での、あなただけの設定です。",
    switchLabel: "{{channel}}：{{type}}",
    alarmsOff: "警報の通知がすべてオフです",
    alarmsOffAdvice: "サイレンは鳴りますが、あなたには知らされません。",
    groups: {
      alarms: "警戒中の警報",
      watchOver: "見守り",
      devices: "機器",
      weather: "天気",
      activity: "日常の操作",
    },
    closeHint: "警戒中のみ",
    push: {
      granted: "この端末で受信できます",
      unknown: "確認中…",
      unavailable: "このサーバーはプッシュ通知を送れません。メールをご利用ください。",
      unsupported: "ブラウザではプッシュ通知を受け取れません。メールかアプリをご利用ください。",
      denied: "このアプリの通知がオフのため、プッシュ通知は届きません。",
      undetermined: "この端末では、まだ通知が許可されていません。",
      failed: "この端末をプッシュ通知に登録できませんでした。メールをご利用ください。",
      openSettings: "設定を開く",
      allow: "通知を許可",
    },
    mail: { unconfirmed: "アドレスが未確認のため、アラートのメールは届きません。" },
    test: {
      action: "テストアラートを送る",
      result: "{{channel}}：{{status}}",
      pending: "送信中…",
      sent: "送信しました",
      failed: "送信に失敗しました",
      disabled: "警報の通知がオフです",
      unavailable: "このサーバーでは使えません",
      unknown: "接続がなく、結果は不明です",
      unregistered: { push: "端末が未登録です", mail: "アドレスが未確認です" },
    },
  },
};
