import { SESSION_EXPIRED_CODE } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { START_TIME, signIn, signUp, startTestServer, TEST_PASSWORD } from "../harness";
import { countStatuses, requestSignIn } from "./account-helpers";

const CREDENTIALS = { email: "owner@example.com", password: TEST_PASSWORD };

describe("signing up", () => {
  it("opens a session for an unconfirmed user named after the address", async () => {
    const client = (await startTestServer()).createClient();

    const { token, user } = await client.call("POST /auth/signup", CREDENTIALS);

    expect(await client.withToken(token).call("GET /me")).toEqual({
      id: user.id,
      email: "owner@example.com",
      displayName: "owner",
      createdAt: START_TIME,
      emailVerified: false,
      hasPassword: true,
      language: "en",
    });
  });

  it("takes the user's language from the request", async () => {
    const client = (await startTestServer())
      .createClient()
      .withHeaders({ "accept-language": "ja-JP,ja;q=0.9,en;q=0.8" });

    expect((await client.call("POST /auth/signup", CREDENTIALS)).user.language).toBe("ja");
  });

  it("stores only an argon2id hash of the password and a hash of the token", async () => {
    const server = await startTestServer();
    const { token } = await signUp(server);

    const rows = JSON.stringify(await server.database.query("select * from users, sessions"));

    expect(rows).toContain("$argon2id$");
    expect(rows).not.toContain(TEST_PASSWORD);
    expect(rows).not.toContain(token);
  });

  it("refuses a registered address at its field, however it is typed", async () => {
    const server = await startTestServer();
    await signUp(server, { email: CREDENTIALS.email });

    const input = { ...CREDENTIALS, email: " Ｏｗｎｅｒ＠Example.com " };
    const response = await server.createClient().request("POST /auth/signup", input);

    expect(response).toMatchObject({ status: 409, body: { code: "emailTaken", field: "email" } });
  });

  it("creates one account from concurrent requests", async () => {
    const client = (await startTestServer()).createClient();

    const counts = await countStatuses(4, () => client.request("POST /auth/signup", CREDENTIALS));

    expect(counts).toEqual({ 200: 1, 409: 3 });
  });

  it.each([
    [7, "passwordTooShort"],
    [129, "passwordTooLong"],
  ])("refuses a password of %i characters", async (length, code) => {
    const client = (await startTestServer()).createClient();

    const response = await client.request("POST /auth/signup", {
      ...CREDENTIALS,
      password: "x".repeat(length),
    });

    expect(response).toMatchObject({ status: 400, body: { code, field: "password" } });
  });
});

describe("signing in with a password", () => {
  it("accepts an address and a password typed in full-width characters", async () => {
    const server = await startTestServer();
    const { user } = await server
      .createClient()
      .call("POST /auth/signup", { ...CREDENTIALS, password: "café-1234" });

    const signedInUser = await signIn(server, "ＯＷＮＥＲ＠example。com ", "cafe\u0301-１２３４");

    expect(signedInUser.id).toBe(user.id);
  });

  it("refuses a wrong password with a 401 that signs nobody out", async () => {
    const server = await startTestServer();
    const { email } = await signUp(server);

    const response = await requestSignIn(server, email, "wrong-password");

    expect(response).toMatchObject({ status: 401, body: { field: "password" } });
    expect(response.body.code).not.toBe(SESSION_EXPIRED_CODE);
  });

  it("refuses an unknown address exactly like a wrong password", async () => {
    const server = await startTestServer();
    const { email } = await signUp(server);
    const { status, body } = await requestSignIn(server, email, "wrong-password");

    const response = await requestSignIn(server, "unknown@example.com", "wrong-password");

    expect(response).toMatchObject({ status, body });
  });
});
