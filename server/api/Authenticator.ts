import { LIMITS } from "@sillwatch/contract";
import { RefusalError } from "../domain/RefusalError";
import type { SessionUser } from "../services/access";
import { authenticateToken } from "../services/accounts/sessions";
import type { ServiceContext } from "../services/context";
import { CallLimiter } from "./CallLimiter";

/** Identifies the caller of an HTTP request or socket message, and counts the call. */
export class Authenticator {
  readonly #userCalls: CallLimiter;
  readonly #anonymousCalls: CallLimiter;

  constructor(private readonly context: ServiceContext) {
    const { clock } = context;
    const { callsPerMinute, anonymousCallsPerMinute } = LIMITS;
    this.#userCalls = new CallLimiter(clock, callsPerMinute, "tooManyCalls");
    this.#anonymousCalls = new CallLimiter(clock, anonymousCallsPerMinute, "tooManyAnonymousCalls");
  }

  /** A call with an invalid token counts against `ipAddress`; a valid one never does. */
  async authenticateCall(token: string, ipAddress: string): Promise<SessionUser> {
    const user = await authenticateToken(this.context, token).catch((error: unknown) => {
      if (error instanceof RefusalError) this.countAnonymousCall(ipAddress);
      throw error;
    });
    this.countUserCall(user.userId);
    return user;
  }

  countUserCall(userId: string): void {
    this.#userCalls.countCall(userId);
  }

  countAnonymousCall(ipAddress: string): void {
    this.#anonymousCalls.countCall(ipAddress);
  }
}
