import type { Language } from "@sillwatch/contract";

const FORMER_MEMBER_NAMES: Record<Language, string> = { en: "Former member", ja: "元メンバー" };

/** Returns the name to show for `userId`, whose `displayName` is null once the account is deleted. */
export function getUserName(
  userId: string | null,
  displayName: string | null,
  language: Language,
): string | null {
  return userId === null ? null : (displayName ?? FORMER_MEMBER_NAMES[language]);
}
