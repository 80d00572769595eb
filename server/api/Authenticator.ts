import type { IncomingMessage } from "node:http";
import { LIMITS } from "@sillwatch/contract";
import { RefusalError } from "../domain/RefusalError";
import type { SessionUser } from "../services/access";
import { authenticateToken } from "../services/accounts/sessions";
import type { ServiceContext } from "../services/context";
import { CallLimiter } from "./CallLimiter";
import { getClientNetwork, type ProxyTrust } from "./client-address";

/** Identifies the caller of an HTTP request or socket message, and counts the call. */
export class Authenticator {
  readonly #userCalls: CallLimiter;
  readonly #anonymousCalls: CallLimiter;

  constructor(
    private readonly context: ServiceContext,
    private readonly trustProxy: ProxyTrust,
  ) {
    const { clock } = context;
    const { callsPerMinute, anonymousCallsPerMinute } = LIMITS;
    this.#userCalls = new CallLimiter(clock, callsPerMinute, "tooManyCalls");
    this.#anonymousCalls = new CallLimiter(clock, anonymousCallsPerMinute, "tooManyAnonymousCalls");
  }

  /** A call with an invalid token counts against the client's address; a valid one never does. */
  async authenticateCall(token: string, request: IncomingMessage): Promise<SessionUser> {
    const user = await authenticateToken(this.context, token).catch((error: unknown) => {
      if (error instanceof RefusalError) this.countAnonymousCall(request);
      throw error;
    });
    this.countUserCall(user.userId);
    return user;
  }

  countUserCall(userId: string): void {
    this.#userCalls.countCall(userId);
  }

  countAnonymousCall(request: IncomingMessage): void {
    this.#anonymousCalls.countCall(getClientNetwork(request, this.trustProxy));
  }
}
