import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getFailureText } from "@/components/failure-view";
import { usePorts } from "@/composition/PortsProvider";
import { type CallOutcome, isCallFailure } from "@/domain/call-outcome";
import { translateText } from "@/i18n/keys";

/** What the trigger of an RTK Query mutation returns. */
export type PendingWrite<Result> = { unwrap(): Promise<Result> };

type Mutation<Args, Result> = readonly [
  trigger: (args: Args) => PendingWrite<Result>,
  state: { isLoading: boolean },
];

/** A sheet passes `showsToast: false` and shows `errorMessage` itself. */
type WriteOptions = { showsToast?: boolean };

export type Write<Args, Result> = {
  run(args: Args): Promise<CallOutcome<Result>>;
  isPending: boolean;
  /** The sentence for the last run, unless it was accepted. */
  errorMessage: string | undefined;
};

/** Wraps a mutation hook's result, so that a write that fails always says how. */
export function useWrite<Args, Result>(
  [trigger, { isLoading }]: Mutation<Args, Result>,
  { showsToast = true }: WriteOptions = {},
): Write<Args, Result> {
  const { t } = useTranslation();
  const { toast, haptics } = usePorts();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function run(args: Args): Promise<CallOutcome<Result>> {
    setErrorMessage(undefined);
    const outcome = await awaitOutcome(trigger(args));
    if (outcome.kind === "accepted") return outcome;
    const message = translateText(t, getFailureText(outcome));
    setErrorMessage(message);
    haptics.play("error");
    if (showsToast) toast.show(message);
    return outcome;
  }

  return { run, isPending: isLoading, errorMessage };
}

export async function awaitOutcome<Result>(
  write: PendingWrite<Result>,
): Promise<CallOutcome<Result>> {
  try {
    return { kind: "accepted", data: await write.unwrap() };
  } catch (error) {
    // RTK Query aborts running writes at sign-out, which leaves their result unknown.
    return isCallFailure(error) ? error : { kind: "unanswered" };
  }
}
