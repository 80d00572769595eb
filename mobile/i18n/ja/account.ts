import type { Translation } from "@/i18n/keys";

export const account: Translation<"account"> = {
  title: "アカウント",
  displayName: "表示名",
  editName: "表示名を変更",
  confirmed: "アドレス確認済み",
  confirmEmail: "アドレスが未確認です",
  password: {
    change: "パスワードを変更",
    set: "パスワードを設定",
    current: "現在のパスワード",
    currentHint: "忘れた場合は、サインアウトして「パスワードをお忘れですか？」を選んでください。",
    new: "新しいパスワード",
    heading: "パスワードを決める",
    message:
      "保存すると、ほかの端末はサインアウトされます。その端末でアラートを受け取るには、サインインし直してください。",
    clearedMessage:
      "このアドレスは未確認だったため、安全のために以前のパスワードを無効にしました。新しく設定するか、今後もメールでサインインしてください。",
    submit: "パスワードを保存",
    skip: "あとで",
    saved: "パスワードを保存しました",
  },
  theme: { title: "テーマ", system: "自動", light: "ライト", dark: "ダーク" },
  language: {
    title: "言語",
    system: "自動",
    en: "English",
    ja: "日本語",
    hint: "プッシュ通知とメールも、この言語で届きます。",
  },
  access: "アクセス",
  signOut: {
    action: "サインアウト",
    title: "サインアウトしますか？",
    message:
      "もう一度サインインするまで、この端末にアラートは届きません。ホームの警戒状態は変わりません。",
  },
  signOutEverywhere: {
    action: "全端末でサインアウト",
    title: "すべての端末でサインアウトしますか？",
    message:
      "この端末を含む、すべてのスマートフォンとブラウザでサインアウトします。サインインし直すまで、プッシュ通知は届きません。",
  },
  delete: {
    action: "アカウントを削除",
    title: "アカウントを削除しますか？",
    message:
      "すべてのホームから退出し、アラートは届かなくなります。履歴には「元メンバー」と表示されます。この操作は取り消せません。",
    blockedTitle: "先にホームを削除してください",
    blockedMessage:
      "ホームにはオーナーが必要です。次のホームをそれぞれの設定から削除してから、もう一度お試しください。",
  },
  about: {
    version: "Sillwatch {{version}}",
    placeCredit: "地名の出典：GeoNames（CC BY 4.0）",
    placeSource: "GeoNames",
    placeLicense: "CC BY 4.0",
  },
};
