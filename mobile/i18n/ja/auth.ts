import type { Translation } from "@/i18n/keys";

export const auth: Translation<"auth"> = {
  signIn: "ログイン",
  email: "メールアドレス",
  password: "パスワード",
};
