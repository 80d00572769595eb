import type { Language } from "@sillwatch/contract";
import type { EpochMs } from "../time";

/** A mail that carries a code. It is not sent at or after `expiresAt`. */
export type AccountMail = { to: string; language: Language; code: string; expiresAt: EpochMs } & (
  | { kind: "magic" | "verify" }
  | { kind: "invite"; homeName: string; inviterName: string }
);
