import type { Refusal } from "@sillwatch/contract";

export type CallFailure =
  | { kind: "refused"; status: number; refusal: Refusal }
  /** The call timed out, so the server may or may not have applied it. */
  | { kind: "unanswered" }
  /** The connection failed, a proxy answered instead of the server, or the database is down. */
  | { kind: "neverSent" };

export type CallOutcome<Data> = { kind: "accepted"; data: Data } | CallFailure;

export function isCallFailure(error: unknown): error is CallFailure {
  return typeof error === "object" && error !== null && "kind" in error;
}

/** Returns whether the requested object no longer exists for the caller. */
export function isAccessRefused(failure: CallFailure): boolean {
  return failure.kind === "refused" && (failure.status === 403 || failure.status === 404);
}
