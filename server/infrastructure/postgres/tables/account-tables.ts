import type { Generated } from "kysely";
import type {
  InviteRecord,
  MailedCodeRecord,
  SessionRecord,
  UserRecord,
} from "../../../domain/accounts/records";
import type { EpochMs } from "../../../domain/time";

export type AccountTables = {
  users: UserRecord;
  sessions: SessionRecord;
  pushTokens: {
    token: string;
    userId: string;
    sessionId: string;
    platform: string;
    /** Increases with each registration, so that a session's oldest token can be evicted. */
    registrationNumber: Generated<number>;
  };
  mailedCodes: MailedCodeRecord & { id: Generated<number> };
  /** One row for each counted action. It counts toward the limit of `key` until `expiresAt`. */
  rateLimitHits: { id: Generated<number>; key: string; expiresAt: EpochMs };
  invites: InviteRecord;
};
