import type { ReceivedMail } from "../../dev/stand-ins/Mailbox";
import type { TestServer } from "./TestServer";
import { waitUntil } from "./wait";

/** Returns the newest mail to `address`, after the queued mail has been sent. */
export async function readLatestMail(server: TestServer, address: string): Promise<ReceivedMail> {
  await server.waitForJobs();
  return waitUntil(() => server.mailbox.getMessagesTo(address).at(-1), `a mail to ${address}`);
}

/** Returns the `code` of the link in the newest mail to `address`. */
export async function readMailedCode(server: TestServer, address: string): Promise<string> {
  const mail = await readLatestMail(server, address);
  const code = mail.links.map((link) => new URL(link).searchParams.get("code")).find(Boolean);
  if (!code) throw new Error(`The mail "${mail.subject}" has no link with a code parameter`);
  return code;
}
