import type { RouteInput } from "@sillwatch/contract";
import type { StandInGateway } from "../../dev/stand-ins/gateway/StandInGateway";
import { createGateway } from "./gateways";
import type { RawGateway } from "./RawGateway";
import { type SensorOptions, TestHome } from "./TestHome";
import type { TestSensor } from "./TestSensor";
import type { TestServer } from "./TestServer";
import { signUp, type TestUser } from "./users";

/** The input of POST /homes that `createHome` uses by default. */
export const HOME_INPUT = {
  name: "Apartment",
  timezone: "Asia/Tokyo",
  area: "Setagaya, Tokyo",
  lat: 35.646,
  lon: 139.653,
};

export type HomeOptions = Partial<RouteInput<"POST /homes">> & {
  /** Defaults to a new user named Owner. */
  owner?: TestUser;
  memberCount?: number;
  /** Confirms the address of each new user, so that alert mail is sent. */
  isEmailVerified?: boolean;
  sensor?: SensorOptions;
};

export type HomeFixture = {
  server: TestServer;
  home: TestHome;
  homeId: string;
  owner: TestUser;
  members: TestUser[];
  gateway: StandInGateway;
  rawGateway: RawGateway;
  sensor: TestSensor;
};

/** Creates a disarmed home with an online gateway and one paired sensor, through the public API. */
export async function createHome(
  server: TestServer,
  options: HomeOptions = {},
): Promise<HomeFixture> {
  const {
    owner: givenOwner,
    memberCount = 0,
    isEmailVerified,
    sensor: sensorOptions,
    ...input
  } = options;
  const owner = givenOwner ?? (await signUp(server, { displayName: "Owner", isEmailVerified }));
  const { id: homeId } = await owner.call("POST /homes", { ...HOME_INPUT, ...input });

  const gateway = await createGateway(server);
  const { serial, type, pairingCode } = gateway.credentials;
  await owner.call("POST /homes/:homeId/gateway", { homeId, serial, type, pairingCode });
  const outcome = await gateway.sync();
  if (outcome !== "delivered") throw new Error(`The gateway's first sync returned "${outcome}"`);

  const home = new TestHome(server, homeId, owner, gateway);
  const sensor = await home.addSensor(sensorOptions);
  const members: TestUser[] = [];
  for (let number = 1; number <= memberCount; number += 1) {
    const displayName = number === 1 ? "Member" : `Member ${number}`;
    members.push(await home.addMember({ displayName, isEmailVerified }));
  }
  return { server, home, homeId, owner, members, gateway, rawGateway: home.rawGateway, sensor };
}
