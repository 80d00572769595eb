import { randomUUID } from "node:crypto";
import type { Language, Session } from "@sillwatch/contract";
import { ApiClient } from "../../dev/ApiClient";
import { readMailedCode } from "./mail";
import type { TestServer } from "./TestServer";

export const TEST_PASSWORD = "harness-password";

export type SignUpOptions = {
  displayName?: string;
  /** Defaults to a unique address. */
  email?: string;
  language?: Language;
  /** Defaults to true. */
  hasPushToken?: boolean;
  /** Defaults to false. Alert mail goes only to confirmed addresses. */
  isEmailVerified?: boolean;
};

/** An API client that is signed in. */
export class TestUser extends ApiClient {
  readonly id: string;
  readonly email: string;
  readonly token: string;

  constructor(
    client: ApiClient,
    readonly session: Session,
  ) {
    super(client.serverUrl, client.withToken(session.token).headers);
    this.id = session.user.id;
    this.email = session.user.email;
    this.token = session.token;
  }
}

let userCount = 0;

export async function signUp(server: TestServer, options: SignUpOptions = {}): Promise<TestUser> {
  userCount += 1;
  const { displayName = "User", language = "en", hasPushToken = true, isEmailVerified } = options;
  const email = options.email ?? `user${userCount}@example.com`;
  const client = server.createClient().withHeaders({ "accept-language": language });
  const input = { email, password: TEST_PASSWORD, displayName };
  const user = new TestUser(client, await client.call("POST /auth/signup", input));

  if (hasPushToken) {
    await user.call("POST /push-tokens", { token: `device-${randomUUID()}`, platform: "android" });
  }
  if (isEmailVerified) {
    const code = await readMailedCode(server, user.email);
    user.session.user = await user.call("POST /auth/verify", { code });
  }
  return user;
}

/** Opens another session of an existing account. */
export async function signIn(
  server: TestServer,
  email: string,
  password: string = TEST_PASSWORD,
): Promise<TestUser> {
  const client = server.createClient();
  return new TestUser(client, await client.call("POST /auth/login", { email, password }));
}
