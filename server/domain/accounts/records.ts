import type { InviteStatus, Language } from "@sillwatch/contract";
import type { EpochMs } from "../time";

export type UserRecord = {
  id: string;
  email: string;
  displayName: string;
  passwordHash: string | null;
  emailVerifiedAt: EpochMs | null;
  language: Language;
  createdAt: EpochMs;
};

export type SessionRecord = {
  id: string;
  /** Null once the token has expired. The row then only holds its push tokens. */
  tokenHash: string | null;
  userId: string;
  lastUsedAt: EpochMs;
  /** Null for a session that was opened with a password. */
  magicSignInAt: EpochMs | null;
};

/** `magic` signs in; `verify` confirms a signed-in user's address. */
export type CodePurpose = "magic" | "verify";

export type MailedCodeRecord = {
  email: string;
  purpose: CodePurpose;
  codeHash: string;
  attemptCount: number;
  expiresAt: EpochMs;
};

export type InviteRecord = {
  id: string;
  homeId: string;
  code: string;
  email: string;
  status: InviteStatus;
  expiresAt: EpochMs;
};
