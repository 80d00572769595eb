import { HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import {
  connectSocket,
  readLatestMail,
  readMailedCode,
  signUp,
  startTestServer,
  TEST_PASSWORD,
  waitUntil,
} from "../harness";
import {
  countStatuses,
  fetchMagicCode,
  getProfileStatus,
  getWrongCode,
  requestMagic,
  requestSignIn,
  signInByMagic,
} from "./account-helpers";

const EMAIL = "owner+home@example.com";
const CODE_REFUSAL = { status: 400, body: { code: "wrongMailedCode", field: "code" } };

async function setUpCode() {
  const server = await startTestServer();
  return { server, code: await fetchMagicCode(server, EMAIL) };
}

describe("asking for a magic code", () => {
  it("mails eight digits and a link into the app", async () => {
    const { server, code } = await setUpCode();

    const { links } = await readLatestMail(server, EMAIL);

    expect(code).toMatch(/^\d{8}$/);
    expect(links).toContain(
      `https://sillwatch.example/app/magic?code=${code}&email=owner%2Bhome%40example.com`,
    );
  });

  it("answers alike for known and unknown addresses", async () => {
    const server = await startTestServer();
    const { email } = await signUp(server);
    const expected = { status: 202, body: undefined };

    expect(await requestMagic(server, email)).toMatchObject(expected);
    expect(await requestMagic(server, "unknown@example.com")).toMatchObject(expected);
  });

  it("mails an address five codes an hour, also under concurrency", async () => {
    const server = await startTestServer();

    expect(await countStatuses(8, () => requestMagic(server, EMAIL))).toEqual({ 202: 5, 429: 3 });
    await server.waitForJobs();
    expect(server.mailbox.getMessagesTo(EMAIL)).toHaveLength(5);

    server.clock.advance(HOUR_MS);
    expect(await requestMagic(server, EMAIL)).toMatchObject({ status: 202 });
  });
});

describe("a magic code", () => {
  it("signs up an unknown address as confirmed and without a password", async () => {
    const { session } = await signInByMagic(await startTestServer(), EMAIL);

    expect(session).toMatchObject({
      passwordCleared: false,
      user: { email: EMAIL, emailVerified: true, hasPassword: false },
    });
  });

  it("works once among concurrent uses", async () => {
    const { server, code } = await setUpCode();

    expect(await countStatuses(4, () => requestMagic(server, EMAIL, code))).toEqual({
      200: 1,
      400: 3,
    });
  });

  it("is not spent by opening its link", async () => {
    const { server, code } = await setUpCode();
    const { pathname, search } = new URL((await readLatestMail(server, EMAIL)).links[0]);

    await server.createClient().send("GET", pathname + search);
    await server.createClient().send("GET", pathname + search);

    expect(await requestMagic(server, EMAIL, code)).toMatchObject({ status: 200 });
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])("at an age of %i ms answers %i", async (ageMs, status) => {
    const { server, code } = await setUpCode();

    server.clock.advance(ageMs);

    expect(await requestMagic(server, EMAIL, code)).toMatchObject({ status });
  });

  it.each([
    [4, 200],
    [5, 400],
  ])("after %i concurrent wrong tries answers %i", async (attemptCount, status) => {
    const { server, code } = await setUpCode();

    await countStatuses(attemptCount, () => requestMagic(server, EMAIL, getWrongCode(code)));

    expect(await requestMagic(server, EMAIL, code)).toMatchObject({ status });
  });

  it("stays valid beside a newer one, until either is used", async () => {
    const { server, code } = await setUpCode();
    const newerCode = await fetchMagicCode(server, EMAIL);

    expect(await requestMagic(server, EMAIL, code)).toMatchObject({ status: 200 });
    expect(await requestMagic(server, EMAIL, newerCode)).toMatchObject(CODE_REFUSAL);
  });

  it("is refused for another address", async () => {
    const { server, code } = await setUpCode();

    expect(await requestMagic(server, "member@example.com", code)).toMatchObject(CODE_REFUSAL);
  });

  it("cannot be replaced by the confirmation code", async () => {
    const server = await startTestServer();
    const { email } = await signUp(server);

    const response = await requestMagic(server, email, await readMailedCode(server, email));

    expect(response).toMatchObject(CODE_REFUSAL);
  });
});

describe("a magic sign-in to an existing account", () => {
  it("ends the earlier password and sessions when it first proves the address", async () => {
    const server = await startTestServer();
    const registrant = await signUp(server, { email: EMAIL });
    const socket = await connectSocket(server, registrant);

    const { session } = await signInByMagic(server, EMAIL);

    expect(session).toMatchObject({
      passwordCleared: true,
      user: { id: registrant.id, emailVerified: true, hasPassword: false },
    });
    expect(await getProfileStatus(registrant)).toBe(401);
    expect(await requestSignIn(server, EMAIL, TEST_PASSWORD)).toMatchObject({ status: 401 });
    await waitUntil(() => socket.client.disconnected);
  });

  it("leaves no session to a password sign-in that races the first proof", async () => {
    const server = await startTestServer();
    await signUp(server, { email: EMAIL });
    const code = await fetchMagicCode(server, EMAIL);

    await Promise.all([
      countStatuses(4, () => requestSignIn(server, EMAIL, TEST_PASSWORD)),
      requestMagic(server, EMAIL, code),
    ]);

    expect(await server.database.query("select id from sessions")).toHaveLength(1);
  });

  it("keeps the password and sessions of a confirmed address", async () => {
    const server = await startTestServer();
    const user = await signUp(server, { email: EMAIL, isEmailVerified: true });

    const { session } = await signInByMagic(server, EMAIL);

    expect(session).toMatchObject({ passwordCleared: false, user: { hasPassword: true } });
    expect(await getProfileStatus(user)).toBe(200);
  });
});
