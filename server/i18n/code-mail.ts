import { buildAppLink, type Language, LIMITS } from "@sillwatch/contract";
import type { AccountMail } from "../domain/notifications/account-mail";
import type { MailContent } from "../domain/notifications/mail-content";

type MailText = Omit<MailContent, "language" | "tone" | "code" | "link">;

type MailTexts = Record<"magic" | "verify", MailText> & {
  invite(names: { homeName: string; inviterName: string }): MailText;
};

const { mailedCodeLifetimeMinutes, inviteLifetimeDays } = LIMITS;

const TEXTS: Record<Language, MailTexts> = {
  en: {
    magic: {
      subject: "Your Sillwatch sign-in code",
      label: "Your account",
      heading: "Your sign-in code",
      body: `Enter this code in the app, or use the link below. It works once, for ${mailedCodeLifetimeMinutes} minutes.`,
      buttonLabel: "Sign in",
      footer: "Don't share this code with anyone. If you didn't ask for it, ignore this e-mail.",
    },
    verify: {
      subject: "Confirm your e-mail address for Sillwatch",
      label: "Your account",
      heading: "Confirm your address",
      body: `To get alerts by e-mail, enter this code in the app, or use the link below. It works once, for ${mailedCodeLifetimeMinutes} minutes.`,
      buttonLabel: "Confirm address",
      footer: "Don't share this code with anyone. If you didn't sign up, ignore this e-mail.",
    },
    invite: ({ homeName, inviterName }) => ({
      subject: `${inviterName} invited you to ${homeName} on Sillwatch`,
      label: "Invitation",
      heading: `Join ${homeName}`,
      body: `${inviterName} invited you to get this home's alerts, and to arm and disarm it. Enter this code in the app, or use the link below. It works once, for ${inviteLifetimeDays} days.`,
      buttonLabel: "Accept invitation",
      footer: "If you don't know the sender, ignore this e-mail.",
    }),
  },
  ja: {
    magic: {
      subject: "Sillwatchのサインインコード",
      label: "アカウント",
      heading: "サインインコード",
      body: `このコードをアプリに入力するか、下のリンクを開いてください。${mailedCodeLifetimeMinutes}分以内に1回だけ使えます。`,
      buttonLabel: "サインイン",
      footer:
        "このコードは誰にも教えないでください。心当たりがない場合は、このメールを破棄してください。",
    },
    verify: {
      subject: "Sillwatchのメールアドレス確認",
      label: "アカウント",
      heading: "メールアドレスの確認",
      body: `アラートをメールで受け取るには、このコードをアプリに入力するか、下のリンクを開いてください。${mailedCodeLifetimeMinutes}分以内に1回だけ使えます。`,
      buttonLabel: "アドレスを確認",
      footer:
        "このコードは誰にも教えないでください。登録した覚えがない場合は、このメールを破棄してください。",
    },
    invite: ({ homeName, inviterName }) => ({
      subject: `${inviterName}さんからSillwatchの「${homeName}」に招待されました`,
      label: "招待",
      heading: `「${homeName}」に参加`,
      body: `${inviterName}さんからの招待です。参加すると、アラートの受信と警戒・解除ができます。このコードをアプリに入力するか、下のリンクを開いてください。${inviteLifetimeDays}日以内に1回だけ使えます。`,
      buttonLabel: "招待を受ける",
      footer: "心当たりがない場合は、このメールを破棄してください。",
    }),
  },
};

export function buildAccountMailContent(mail: AccountMail, publicUrl: string): MailContent {
  const { kind, to, language, code } = mail;
  const text = mail.kind === "invite" ? TEXTS[language].invite(mail) : TEXTS[language][mail.kind];
  const link = buildAppLink(publicUrl, { screen: kind, email: to, code });
  return { ...text, language, tone: "neutral", code, link };
}
