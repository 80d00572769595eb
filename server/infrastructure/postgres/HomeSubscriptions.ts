import { setTimeout as delay } from "node:timers/promises";
import type pg from "pg";
import { Batcher } from "../Batcher";

/** A condition on a row of `homes`. A stale pid only causes messages that no process needs. */
export const HAS_SUBSCRIBERS = "subscriber_pids <> '{}'";

/** Small enough that an alarm for one of the locked homes waits only milliseconds. */
const BATCH_HOME_COUNT = 200;

const LOCK_RETRY_DELAY_MS = 10;

/**
 * Adds this connection to the homes in `$2`, removes it from the rest of `$1`, and drops the pids
 * of ended connections. Returns the homes that were locked, and so are not updated yet.
 */
const UPDATE_SUBSCRIBERS_SQL = `
  with updated as (
    update homes set subscriber_pids = array(
      select pid from pg_stat_activity
      where case when pid = pg_backend_pid() then id = any($2) else pid = any(subscriber_pids) end
    )
    where id = any(array(select id from homes where id = any($1) for no key update skip locked))
    returning id
  )
  select id from homes where id = any($1) except table updated`;

/**
 * Records in each home's row whether one LISTEN connection needs its socket messages. Writers
 * build and send those only for a home that has a subscriber, which most homes do not.
 */
export class HomeSubscriptions {
  readonly #batcher: Batcher<string, boolean>;

  constructor(
    client: pg.Client,
    isHomeJoined: (homeId: string) => boolean,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.#batcher = new Batcher({
      async processBatch(homeIds) {
        const values = [homeIds, homeIds.filter(isHomeJoined)];
        const { rows } = await client.query<{ id: string }>(UPDATE_SUBSCRIBERS_SQL, values);
        return homeIds.map((homeId) => rows.every(({ id }) => id !== homeId));
      },
      maxBatchSize: BATCH_HOME_COUNT,
    });
  }

  /** Resolves with true once the home's row agrees with `isHomeJoined`, or with false on failure. */
  async updateSubscription(homeId: string): Promise<boolean> {
    try {
      while (!(await this.#batcher.submit(homeId))) await delay(LOCK_RETRY_DELAY_MS);
      return true;
    } catch (error) {
      this.onFailure(error);
      return false;
    }
  }
}
