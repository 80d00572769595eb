import type { GatewayView } from "../protocol";
import { formatCountdown } from "./format";

export type GatewayStatusView = {
  text: string;
  className: "" | "striped" | "green" | "amber" | "red";
};

export function getGatewayStatus(
  { state, isPluggedIn }: GatewayView,
  now: number,
): GatewayStatusView {
  const { sirenUntil, entryDelayUntil, arming, walkTestUntil, pairingId } = state;
  const countDown = (until: number): string => formatCountdown(until - now);

  if (!isPluggedIn) return { text: "Unplugged", className: "striped" };
  if (!pairingId) return { text: "Not paired", className: "" };
  if (sirenUntil) return { text: `Siren sounding ${countDown(sirenUntil)}`, className: "red" };
  if (entryDelayUntil)
    return { text: `Entry delay ${countDown(entryDelayUntil)}`, className: "amber" };
  if (arming && arming.exitDelayUntil > now) {
    return { text: `Armed, exit delay ${countDown(arming.exitDelayUntil)}`, className: "green" };
  }
  if (arming) return { text: "Armed", className: "green" };
  if (walkTestUntil) return { text: `Walk test ${countDown(walkTestUntil)}`, className: "" };
  return { text: "Disarmed", className: "" };
}
