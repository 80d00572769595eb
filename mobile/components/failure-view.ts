import type { CallFailure } from "@/domain/call-outcome";
import type { TextRef } from "@/i18n/keys";

/** Returns the sentence for a write that was not accepted. */
export function getFailureText(failure: CallFailure): TextRef | string {
  if (failure.kind === "refused") return failure.refusal.message;
  return { key: `common.failure.${failure.kind}` };
}
