import type { Gateway, RouteInput } from "@sillwatch/contract";
import { pairGateway, unpairGateway } from "../../domain/home/gateway-pairing";
import { RefusalError } from "../../domain/RefusalError";
import { toGateway } from "../../domain/views/home-view";
import { isUniqueViolation } from "../../infrastructure/postgres/errors";
import {
  findGatewayDevice,
  type GatewayDevice,
} from "../../infrastructure/postgres/queries/gateway-devices";
import { hashPairingCode } from "../../infrastructure/secrets";
import type { HomeCaller } from "../access";
import { limitFailedAttempts } from "../accounts/attempt-limit";
import type { ServiceContext } from "../context";
import { schedulePendingAnnouncements } from "../weather/schedule-refresh";
import { updateHome, updateHomes } from "./home-state";

type ClaimInput = RouteInput<"POST /homes/:homeId/gateway">;

export async function claimGateway(
  context: ServiceContext,
  caller: HomeCaller,
  input: ClaimInput,
): Promise<Gateway> {
  const device = await verifyPairingCode(context, caller, input);
  const homeIds = device.homeId ? [caller.homeId, device.homeId] : [caller.homeId];
  try {
    return await updateHomes(context, homeIds, async (decisions, transaction) => {
      const decision = decisions.find(({ state }) => state.home.id === caller.homeId);
      if (!decision) throw new RefusalError("homeNotFound");
      const currentHolder = decisions.find(({ state }) => state.gateway?.serial === device.serial);
      const gateway = pairGateway(decision, device, currentHolder);
      await schedulePendingAnnouncements(decision, transaction);
      return toGateway(decision.state.home, gateway, decision.now);
    });
  } catch (error) {
    // A third home claimed the serial after `verifyPairingCode` read its holder.
    throw isUniqueViolation(error) ? new RefusalError("gatewayInUse", "serial") : error;
  }
}

export function removeGateway(context: ServiceContext, caller: HomeCaller): Promise<void> {
  return updateHome(context, caller.homeId, (decision) => unpairGateway(decision, caller));
}

/** Refuses an unknown serial exactly like a wrong pairing code. */
async function verifyPairingCode(
  context: ServiceContext,
  { userId }: HomeCaller,
  { serial, pairingCode, type }: ClaimInput,
): Promise<GatewayDevice> {
  const counterKeys = [`pairing:user:${userId}`, `pairing:serial:${serial}`];
  const device = await limitFailedAttempts(context, counterKeys, async () => {
    const candidate = await findGatewayDevice(context.database, serial);
    return candidate?.pairingCodeHash === hashPairingCode(serial, pairingCode) ? candidate : null;
  });
  if (!device) throw new RefusalError("wrongPairingCode", "pairingCode");
  if (device.type !== type) throw new RefusalError("wrongGatewayType", "type");
  return device;
}
