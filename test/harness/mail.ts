import { findMailedCode, type ReceivedMail } from "../../dev/stand-ins/Mailbox";
import type { TestServer } from "./TestServer";
import { waitUntil } from "./wait";

/** Returns the newest mail to `address`, after the queued mail has been sent. */
export async function readLatestMail(server: TestServer, address: string): Promise<ReceivedMail> {
  await server.waitForJobs();
  return waitUntil(() => server.mailbox.getMessagesTo(address).at(-1), `a mail to ${address}`);
}

/** Returns the `code` of the link in the newest mail to `address`. */
export async function readMailedCode(server: TestServer, address: string): Promise<string> {
  return findMailedCode(await readLatestMail(server, address));
}
