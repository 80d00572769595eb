import { createHome, type TestServer } from "../../harness/browser";

/** Creates an armed home whose siren is sounding. */
export async function createAlarm(server: TestServer, options = {}) {
  const fixture = await createHome(server, options);
  await fixture.home.arm();
  await fixture.sensor.strike();
  const [alarm] = await fixture.home.getEvents("impact");
  return { ...fixture, alertId: alarm.id };
}
