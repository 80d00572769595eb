import { MINUTE_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { setUpArmedHome } from "./alarm-helpers";
import { getNoticeMails, setPreferences } from "./delivery-helpers";

test("an alarm's mail links to its alert in both its HTML and its text", async () => {
  const fixture = await setUpArmedHome({ isEmailVerified: true });
  await fixture.sensor.strike();

  const [event] = await fixture.home.getEvents("impact");
  const link = `https://sillwatch.example/app/alerts/${event.id}`;
  expect(await getNoticeMails(fixture, fixture.owner)).toMatchObject([
    {
      to: [fixture.owner.email],
      subject: "Impact alarm · Apartment",
      text: expect.stringContaining("Kitchen window detected an impact at 10:00."),
      html: expect.stringContaining(`href="${link}"`),
      links: [link],
    },
  ]);
});

test("a member is mailed in their own language", async () => {
  const fixture = await setUpArmedHome({ name: "実家" });
  const member = await fixture.home.addMember({ language: "ja", isEmailVerified: true });
  await fixture.sensor.strike();

  expect(await getNoticeMails(fixture, member)).toMatchObject([
    { subject: "警報：衝撃を検知｜実家" },
  ]);
});

test("an unconfirmed address gets no alarm mail", async () => {
  const fixture = await setUpArmedHome();
  await fixture.sensor.strike();

  expect(await getNoticeMails(fixture, fixture.owner)).toEqual([]);
});

test("each incident makes one mail, whatever the types of its alarms", async () => {
  const fixture = await setUpArmedHome({ isEmailVerified: true });
  await fixture.sensor.shake();
  await fixture.sensor.strike();
  await fixture.sensor.open();
  expect(await getNoticeMails(fixture, fixture.owner)).toHaveLength(1);

  await fixture.server.advanceTime(3 * MINUTE_MS);
  await fixture.sensor.strike();
  expect(await getNoticeMails(fixture, fixture.owner)).toHaveLength(2);
});

test("alarms posted together mail each member the first one that they have switched on", async () => {
  const fixture = await setUpArmedHome({ memberCount: 1, isEmailVerified: true });
  const { owner, members, rawGateway, sensor } = fixture;
  await setPreferences(fixture, members[0], { mail: { vibration: false } });
  await rawGateway.postEvents(
    ["vibration", "impact", "open"].map((type) => ({ type, sensor: sensor.serial })),
  );

  expect(await getNoticeMails(fixture, owner)).toMatchObject([
    { subject: "Vibration alarm · Apartment" },
  ]);
  expect(await getNoticeMails(fixture, members[0])).toMatchObject([
    { subject: "Impact alarm · Apartment" },
  ]);
});

test("names stay text in a mail's HTML", async () => {
  const fixture = await setUpArmedHome({
    name: '<img src="x">',
    sensor: { name: "<b>Door</b> & co" },
    isEmailVerified: true,
  });
  await fixture.sensor.strike();

  const [{ html, text }] = await getNoticeMails(fixture, fixture.owner);
  expect(html).not.toMatch(/<img|<b>/);
  expect(html).toContain("&lt;b&gt;Door&lt;/b&gt; &amp; co");
  expect(text).toContain("<b>Door</b> & co");
});
