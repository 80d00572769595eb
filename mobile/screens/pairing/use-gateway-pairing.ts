import { claimGatewaySchema, type Dashboard, type RouteInput } from "@sillwatch/contract";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useWriteForm, type WriteForm } from "@/screens/hooks/use-write-form";
import type { PairingPhase } from "@/screens/pairing/pairing-wait";
import { useClaimGatewayMutation } from "@/store/api/devices-api";

type GatewayPairing = {
  form: WriteForm<RouteInput<"POST /homes/:homeId/gateway">>;
  phase: PairingPhase;
  setPhase(phase: PairingPhase): void;
  /** True when the home already holds a claim for the serial in the form. */
  isSerialClaimed: boolean;
  isConnected: boolean;
  startPairing(): void;
};

/** A claim that is still pairing resumes its wait, without the pairing code. */
export function useGatewayPairing({ home, gateway }: Dashboard): GatewayPairing {
  const openClaim = gateway?.status === "pairing" ? gateway : undefined;
  const [claimGateway] = useClaimGatewayMutation();
  const [claimId, setClaimId] = useState(openClaim?.id);
  const [phase, setPhase] = useState<PairingPhase>(openClaim ? "waiting" : "editing");
  const form = useWriteForm({
    schema: claimGatewaySchema,
    defaultValues: {
      type: openClaim?.type ?? "wifi",
      serial: openClaim?.serial ?? "",
      pairingCode: "",
    },
    write: (values) => claimGateway({ homeId: home.id, ...values }),
    onAccepted: ({ id }) => waitForClaim(id),
  });
  const isSerialClaimed = useWatch({ control: form.control, name: "serial" }) === openClaim?.serial;

  function waitForClaim(id: string): void {
    setClaimId(id);
    setPhase("waiting");
  }

  function startPairing(): void {
    if (openClaim && isSerialClaimed) waitForClaim(openClaim.id);
    else form.submit();
  }

  const isConnected = gateway?.id === claimId && gateway?.status === "online";
  return { form, phase, setPhase, isSerialClaimed, isConnected, startPairing };
}
