import { MINUTE_MS, RANGES, type User } from "@sillwatch/contract";
import { type EpochMs, toIsoDateTime } from "../time";
import type { SessionRecord, UserRecord } from "./records";

const PASSWORD_RESET_WINDOW_MS = 15 * MINUTE_MS;

/** Returns the part of `email` before the `@`, which is ASCII. */
export function getDefaultDisplayName(email: string): string {
  return email.slice(0, Math.min(email.indexOf("@"), RANGES.displayNameLength.max));
}

/** Returns whether `session` may replace the password without giving the current one. */
export function canResetPassword({ magicSignInAt }: SessionRecord, now: EpochMs): boolean {
  return magicSignInAt !== null && now < magicSignInAt + PASSWORD_RESET_WINDOW_MS;
}

export function toUser(user: UserRecord): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    createdAt: toIsoDateTime(user.createdAt),
    emailVerified: user.emailVerifiedAt !== null,
    hasPassword: user.passwordHash !== null,
    language: user.language,
  };
}
