import { readMailedCode, TestUser } from "../harness";

export function requestSignIn(server, email, password) {
  return server.createClient().request("POST /auth/login", { email, password });
}

export function requestMagic(server, email, code?) {
  return server.createClient().request("POST /auth/magic", { email, code });
}

/** Earlier mail is sent first, so that the newest mail holds the returned code. */
export async function fetchMagicCode(server, email) {
  await server.waitForJobs();
  await server.createClient().call("POST /auth/magic", { email });
  return readMailedCode(server, email);
}

export async function signInByMagic(server, email) {
  const code = await fetchMagicCode(server, email);
  const client = server.createClient();
  return new TestUser(client, await client.call("POST /auth/magic", { email, code }));
}

export function getWrongCode(code) {
  return code === "00000000" ? "11111111" : "00000000";
}

/** Sends `requestCount` concurrent requests, and counts their responses by status. */
export async function countStatuses(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export async function getProfileStatus(user) {
  return (await user.request("GET /me")).status;
}
