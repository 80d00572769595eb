import type { Language } from "@sillwatch/contract";
import type { EpochMs } from "../../../domain/time";

export type AccountTables = {
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    emailVerifiedAt: EpochMs | null;
    language: Language;
    createdAt: EpochMs;
  };
  sessions: { id: string; tokenHash: string; userId: string; lastUsedAt: EpochMs };
  pushTokens: { token: string; userId: string; sessionId: string; platform: string };
};
