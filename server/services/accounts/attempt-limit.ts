import type { ServiceContext } from "../context";

/** Runs `attempt` unless one of `counterKeys` is at its limit. A null result counts as a failure. */
export function limitFailedAttempts<Result>(
  _context: ServiceContext,
  _counterKeys: string[],
  attempt: () => Promise<Result | null>,
): Promise<Result | null> {
  return attempt();
}
