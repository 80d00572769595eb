import type { ArmState, Home } from "@sillwatch/contract";
import { useEffect, useState } from "react";
import type { FailedArmRequest } from "@/components/dashboard/arm-failure-banner";
import { usePorts } from "@/composition/PortsProvider";
import { useWrite } from "@/screens/hooks/use-write";
import { useArmMutation, useDisarmMutation } from "@/store/api/homes-api";

export type Arming = {
  setArmState(armState: ArmState): Promise<void>;
  isSending: boolean;
  /** The last request, if it failed and the home's arm state has not changed since. */
  failedRequest: FailedArmRequest | null;
};

type FailureRecord = FailedArmRequest & Pick<Home, "armChangedAt">;

export function useArming(home: Home): Arming {
  const { haptics } = usePorts();
  const arm = useWrite(useArmMutation(), { showsToast: false });
  const disarm = useWrite(useDisarmMutation(), { showsToast: false });
  const [lastFailure, setLastFailure] = useState<FailureRecord | null>(null);
  const [acceptedState, setAcceptedState] = useState<ArmState | null>(null);
  const isAcknowledged = acceptedState === home.armState && !home.armPending;

  // The success haptic waits for the gateway, because users pocket the phone when they feel it.
  useEffect(() => {
    if (!isAcknowledged) return;
    haptics.play("success");
    setAcceptedState(null);
  }, [isAcknowledged, haptics]);

  async function setArmState(armState: ArmState): Promise<void> {
    setLastFailure(null);
    const outcome = await (armState === "armed" ? arm : disarm).run({ homeId: home.id });
    if (outcome.kind === "accepted") setAcceptedState(armState);
    else setLastFailure({ armState, failure: outcome, armChangedAt: home.armChangedAt });
  }

  return {
    setArmState,
    isSending: arm.isPending || disarm.isPending,
    failedRequest: lastFailure?.armChangedAt === home.armChangedAt ? lastFailure : null,
  };
}
