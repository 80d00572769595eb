import type { GatewayType } from "@sillwatch/contract";
import { provisionGateway } from "../../dev/provision-gateway";
import {
  type GatewayCredentials,
  StandInGateway,
  type StandInGatewayOptions,
} from "../../dev/stand-ins/gateway/StandInGateway";
import type { TestServer } from "./TestServer";

/** Registers a gateway as the factory would. No device runs for it. */
export function registerGateway(
  server: TestServer,
  type: GatewayType = "wifi",
): Promise<GatewayCredentials> {
  return provisionGateway(server.database.url, type);
}

/** Returns a registered, unclaimed stand-in gateway that sends heartbeats while time advances. */
export async function createGateway(
  server: TestServer,
  { type, ...options }: Partial<StandInGatewayOptions> & { type?: GatewayType } = {},
): Promise<StandInGateway> {
  const credentials = await registerGateway(server, type);
  const { url: serverUrl, clock } = server;
  const gateway = new StandInGateway({ serverUrl, credentials, clock, ...options });
  server.addGateway(gateway);
  return gateway;
}
