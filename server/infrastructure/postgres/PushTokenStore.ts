import type { PushToken } from "@sillwatch/contract";
import type pg from "pg";
import type { Recipient } from "../../domain/notifications/recipient";
import { createLookupBatcher } from "../lookup-batcher";

type TokensByUserId = Map<string, PushToken[]>;

/** The push sender's access to device tokens. It asks once for each send. */
export class PushTokenStore {
  /** Replaced instead of cleared: V8 keeps a cleared Map's entries until a full collection. */
  #primedTokens: TokensByUserId = new Map();
  readonly #reader = createLookupBatcher((userIds) => this.#readTokens(userIds), {
    maxBatchSize: 1_000,
    maxQueueLength: 100_000,
  });

  constructor(private readonly pool: pg.Pool) {}

  /** Answers from `recipients`, which were just read, until this turn of the event loop ends. */
  primeTokens(recipients: Recipient[]): void {
    for (const { userId, pushTokens } of recipients) this.#primedTokens.set(userId, pushTokens);
    setImmediate(() => {
      this.#primedTokens = new Map();
    });
  }

  async getTokens(userIds: string[]): Promise<PushToken[]> {
    const isPrimed = userIds.every((userId) => this.#primedTokens.has(userId));
    const tokensByUserId = isPrimed ? this.#primedTokens : await this.#reader.submit(userIds);
    const tokens: PushToken[] = [];
    for (const userId of userIds) tokens.push(...(tokensByUserId.get(userId) ?? []));
    return tokens;
  }

  async deleteToken(token: string): Promise<void> {
    await this.pool.query("delete from push_tokens where token = $1", [token]);
    this.#primedTokens = new Map();
  }

  async #readTokens(userIds: string[]): Promise<TokensByUserId> {
    const tokensByUserId: TokensByUserId = new Map(userIds.map((userId) => [userId, []]));
    const { rows } = await this.pool.query<PushToken>({
      name: "read-push-tokens",
      text: 'select user_id as "userId", token, platform from push_tokens where user_id = any($1)',
      values: [[...tokensByUserId.keys()]],
    });
    for (const token of rows) tokensByUserId.get(token.userId)?.push(token);
    return tokensByUserId;
  }
}
