import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { setUpHome } from "../harness";
import { getGateway, getIsoTime, getOwnerPushes, setUpArmedHome } from "./alarm-helpers";

function postDetection(fixture, type, offsetMs, fields = {}) {
  const ts = getIsoTime(fixture, offsetMs);
  return fixture.rawGateway.postEvents({ type, sensor: fixture.sensor.serial, ts, ...fields });
}

async function setUpHomeArmedForAnHour(options) {
  const fixture = await setUpArmedHome(options);
  await fixture.server.jumpTime(HOUR_MS);
  return fixture;
}

describe("a backlog", () => {
  it("from before arming goes to history only", async () => {
    const fixture = await setUpHome();
    await fixture.server.jumpTime(2 * HOUR_MS);
    await fixture.home.arm();

    await postDetection(fixture, "open", -HOUR_MS);

    expect(await fixture.home.getEvents("open")).toMatchObject([
      { alarm: false, occurredAt: getIsoTime(fixture, -HOUR_MS) },
    ]);
    expect(await getOwnerPushes(fixture)).toEqual([]);
  });

  it("from an armed period alerts once after the disarm, as delayed and without the siren", async () => {
    const fixture = await setUpArmedHome();
    await fixture.server.jumpTime(6 * HOUR_MS);
    await fixture.home.disarm();
    await fixture.server.jumpTime(30 * MINUTE_MS);

    await postDetection(fixture, "impact", -4.5 * HOUR_MS);
    await postDetection(fixture, "impact", -4.5 * HOUR_MS);

    expect(await fixture.home.getEvents("impact")).toMatchObject([{ alarm: true, delayed: true }]);
    expect(await getGateway(fixture)).toMatchObject({ sirenActive: false });
    const pushTexts = (await getOwnerPushes(fixture)).map(({ title, body }) => title + body);
    expect(pushTexts).toEqual([expect.stringMatching(/delayed/i)]);
  });

  it("groups the alarms of one past sounding into one incident", async () => {
    const fixture = await setUpHomeArmedForAnHour();

    for (const minutes of [50, 49, 20])
      await postDetection(fixture, "impact", -minutes * MINUTE_MS);

    const [third, second, first] = await fixture.home.getEvents("impact");
    expect(second.incidentId).toBe(first.incidentId);
    expect(third.incidentId).not.toBe(first.incidentId);
  });

  it.each([
    ["alarms although watch-over was switched on since", false],
    ["stays quiet although watch-over was switched off since", true],
  ])("%s", async (_description, wasWatchOver) => {
    const fixture = await setUpHomeArmedForAnHour({ sensor: { watchOver: wasWatchOver } });
    await fixture.home.updateSensor(fixture.sensor.id, { watchOver: !wasWatchOver });

    await postDetection(fixture, "impact", -MINUTE_MS);

    expect(await fixture.home.getEvents("impact")).toMatchObject([{ alarm: !wasWatchOver }]);
  });

  it("never overwrites newer readings", async () => {
    const fixture = await setUpHomeArmedForAnHour();
    await postDetection(fixture, "close", 0, { battery: 100 });

    await postDetection(fixture, "open", -10 * MINUTE_MS, { battery: 5 });

    expect(await fixture.home.getSensor(fixture.sensor.id)).toMatchObject({
      isOpen: false,
      batteryPct: 100,
      lastActivityAt: getIsoTime(fixture),
    });
  });
});

describe("a late alarm's siren", () => {
  it("counts from the detection's own time", async () => {
    const fixture = await setUpHomeArmedForAnHour();

    await postDetection(fixture, "impact", -50 * SECOND_MS);

    expect((await getGateway(fixture)).sirenUntil).toBe(getIsoTime(fixture, 70 * SECOND_MS));
  });

  it("has ended at a disarm since", async () => {
    const fixture = await setUpHomeArmedForAnHour();
    await fixture.home.disarm();
    await fixture.home.arm();

    await postDetection(fixture, "impact", -10 * SECOND_MS);

    expect(await fixture.home.getEvents("impact")).toMatchObject([{ alarm: true, delayed: false }]);
    expect(await getGateway(fixture)).toMatchObject({ sirenActive: false });
  });
});

describe("a wrong gateway clock", () => {
  it.each(["1970-01-01T00:00:00Z", "2026-03-03T02:00:00Z", "2025-03-02T01:14:09Z"])(
    "still alarms for an impact stamped %s, timed at arrival",
    async (ts) => {
      const fixture = await setUpHomeArmedForAnHour();

      await postDetection(fixture, "impact", 0, { ts });

      expect(await fixture.home.getEvents("impact")).toMatchObject([
        { alarm: true, delayed: false, occurredAt: getIsoTime(fixture) },
      ]);
    },
  );

  it("is corrected by the offset of the last heartbeat", async () => {
    const fixture = await setUpHomeArmedForAnHour();
    await fixture.rawGateway.postEvents({
      type: "heartbeat",
      ts: getIsoTime(fixture, -20 * MINUTE_MS),
    });

    await postDetection(fixture, "impact", -25 * MINUTE_MS);

    expect(await fixture.home.getEvents("impact")).toMatchObject([
      { occurredAt: getIsoTime(fixture, -5 * MINUTE_MS) },
    ]);
  });

  it("still alarms when a stale offset dates the impact before the pairing", async () => {
    const fixture = await setUpHomeArmedForAnHour();
    await fixture.rawGateway.postEvents({ type: "heartbeat", ts: "2036-02-07T06:28:16Z" });

    await postDetection(fixture, "impact", -4_000);

    expect(await fixture.home.getEvents("impact")).toMatchObject([
      { alarm: true, occurredAt: getIsoTime(fixture) },
    ]);
  });

  it("is not corrected again once the gateway has set it right", async () => {
    const fixture = await setUpHomeArmedForAnHour();
    await fixture.rawGateway.postEvents({
      type: "heartbeat",
      ts: getIsoTime(fixture, 2 * HOUR_MS),
    });

    await postDetection(fixture, "impact", 0);

    expect(await fixture.home.getEvents("impact")).toMatchObject([
      { alarm: true, occurredAt: getIsoTime(fixture) },
    ]);
  });
});
