import type { Translation } from "@/i18n/keys";

export const auth: Translation<"auth"> = {
  tagline: "窓が開く前に、気づける。",
  features: {
    security: "住まいを\n守る",
    watchOver: "家族を\n見守る",
    weather: "気象警報を\n受け取る",
  },
  signIn: "サインイン",
  signUp: "新規登録",
  email: "メールアドレス",
  password: "パスワード",
  passwordHint: "{{count}}文字以上",
  forgotPassword: "パスワードをお忘れですか？",
  noAccount: "はじめての方は",
  hasAccount: "登録済みの方は",
  displayName: "お名前",
  displayNameHint: "省略できます。同じホームのメンバーに表示されます。",
  magic: {
    title: "メールで認証",
    forgotTitle: "パスワード再設定",
    request: "メールでリンクを受け取る",
    heading: "パスワードは不要です",
    message:
      "サインイン用のリンクとコードをメールでお送りします。未登録のアドレスなら、そのままアカウントを作成します。",
    forgotHeading: "メールで本人確認",
    forgotMessage:
      "リンクとコードをメールでお送りします。どちらかでサインインしてから、新しいパスワードを設定してください。",
    hasCode: "コードをお持ちの方",
    linkHeading: "あと一歩で完了です",
    linkMessage: "ご自身のアドレスであることを確かめて、サインインしてください。",
    setPassword: "続けてパスワードを設定",
    changeAddress: "別のアドレスを使う",
    signedInHeading: "サインイン済みです",
    sameAccount: "この端末ではリンクは不要です。ほかの端末ではそのまま使えます。",
    otherAccount:
      "このリンクは {{email}} 用です。使うには、サインアウトしてからもう一度開いてください。",
    staySignedIn: "このまま続ける",
  },
  code: {
    label: "コード",
    heading: "メールを確認",
    message: "メールのリンクを開くか、コードを入力してください。{{count}}分以内に1回だけ使えます。",
    resend: "コードを再送信",
    resent: "新しいコードを送信しました",
    resentAdvice: "届かない場合は、迷惑メールフォルダをご確認ください。",
  },
  verify: {
    title: "アドレスの確認",
    requestHeading: "アドレスが未確認です",
    request: "確認コードを送る",
    submit: "アドレスを確認",
    linkHeading: "あと一歩で完了です",
    reason: "アラートのメールは、確認済みのアドレスにだけ届きます。",
    doneHeading: "確認できました",
    doneMessage: "警報などの緊急のアラートを、メールでも受け取れます。",
  },
};
