import { type HomeFixture, type HomeOptions, setUpHome } from "../harness";

export async function setUpArmedHome(options?: HomeOptions) {
  const fixture = await setUpHome(options);
  await fixture.home.arm();
  return fixture;
}

/** Returns the owner's pushes once the job queue has drained. */
export async function getOwnerPushes({ server, owner }: HomeFixture) {
  await server.waitForJobs();
  return server.push.getPayloadsFor(owner.id);
}

export async function getGateway({ home }: HomeFixture) {
  return (await home.getDashboard()).gateway;
}

/** Returns the clock's time plus `offsetMs` as an ISO string. */
export function getIsoTime({ server }: HomeFixture, offsetMs = 0) {
  return new Date(server.clock.now() + offsetMs).toISOString();
}
