import type { Translation } from "@/i18n/keys";

export const members: Translation<"members"> = {
  people: "参加している人",
  you: "あなた",
  reach: {
    label: "警報が届く人",
    total: " / {{count}}人",
    everyone: "全員に届きます",
    unreachable_other: "{{count}}人には届きません",
    advice:
      "警報を受け取るには、通知の許可かメールアドレスの確認を済ませ、警報の通知をオンにしておく必要があります。",
  },
  channels: {
    push: "プッシュ",
    mail: "メール",
    both: "プッシュとメール",
    none: "連絡が届きません",
  },
  unreachableSelf: "あなたに警報が届きません",
  unreachableSelfAdvice: "通知の設定で原因を確認してください。",
  remove: {
    label: "{{name}}さんを削除",
    action: "メンバーを削除",
    title: "このメンバーを削除しますか？",
    message:
      "{{name}}さんは、アラートの受信、警戒と解除、履歴の閲覧がすぐにできなくなります。これまでの操作は履歴に残ります。",
  },
  leave: {
    action: "ホームから退出",
    title: "退出しますか？",
    message:
      "「{{name}}」のアラートは届かなくなり、履歴も見られなくなります。もう一度参加するには、新しい招待が必要です。",
  },
  invite: {
    action: "メールで招待",
    message:
      "{{count}}日以内に1回だけ使えるコードをメールで送ります。メンバーは警戒と解除、アラートの受信、履歴の閲覧ができます。機器の変更はできません。",
    submit: "招待を送信",
    sent: "招待を送信しました",
    pending: "招待中",
    loadFailed: "招待を読み込めませんでした",
    expires: "{{time}}まで有効",
    copy: "コピー",
    copied: "コードをコピーしました",
    share: "共有",
    shareText: "Sillwatchの「{{name}}」に招待します。招待コード：{{code}} {{link}}",
  },
  revoke: {
    label: "{{email}} への招待を取り消す",
    action: "招待を取り消す",
    title: "招待を取り消しますか？",
    message: "{{email}} に送ったコードは使えなくなります。",
  },
  join: {
    title: "招待コードを入力",
    heading: "ホームに参加する",
    message:
      "招待に記載された{{count}}文字のコードを使います。メンバーになると、アラートの受信と警戒・解除ができます。",
    code: "招待コード",
    submit: "参加する",
    joined: "「{{name}}」に参加しました",
    signedOutTitle: "招待",
    signedOutHeading: "招待が届いています",
    signedOutMessage:
      "新規登録またはサインインして、ホームに参加してください。アラートの受信と警戒・解除ができるようになります。",
  },
};
