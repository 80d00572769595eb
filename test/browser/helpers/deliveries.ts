import { readLatestMail, type TestServer } from "../../harness/browser";

export function getPushTypes(server: TestServer, userId: string): string[] {
  return server.push.getPayloadsFor(userId).map(({ type }) => type);
}

export async function readMailedLink(server: TestServer, email: string): Promise<string> {
  return (await readLatestMail(server, email)).links[0];
}
