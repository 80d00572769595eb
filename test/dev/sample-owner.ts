import { ApiClient } from "../../dev/ApiClient";
import { TEST_LOGINS } from "../../dev/environment/sample-home";
import type { DevEnvironment } from "../../dev/environment/start-environment";
import { waitUntil } from "../harness/wait";

/** Signs in with the first test login, as a newcomer would. */
export async function signInAsSampleOwner({ serverUrl }: Pick<DevEnvironment, "serverUrl">) {
  const client = new ApiClient(serverUrl);
  const session = await client.call("POST /auth/login", TEST_LOGINS[0]);
  const owner = client.withToken(session.token);
  const { homes } = await owner.call("GET /homes");
  const homeId = homes[0].id;
  const getDashboard = () => owner.call("GET /homes/:homeId", { homeId });

  async function armHome() {
    await owner.call("POST /homes/:homeId/arm", { homeId });
    await waitUntil(async () => !(await getDashboard()).home.armPending);
  }

  return { session, owner, homes, homeId, getDashboard, armHome };
}
