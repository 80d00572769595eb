import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { exportWebApp, serveWebApp } from "./web-app";

/**
 * Leaves the address of the web app in WEB_APP for the workers. A run that sets WEB_APP to the
 * address of a Metro server, or to the directory of an export, skips the export.
 */
export default async function setUpWebApp(): Promise<(() => Promise<void>) | undefined> {
  const source = process.env.WEB_APP;
  if (source?.startsWith("http://")) return undefined;

  const directory = source || (await mkdtemp(join(tmpdir(), "sillwatch-web-")));
  if (!source) await exportWebApp(directory);
  const webApp = await serveWebApp(directory);
  process.env.WEB_APP = webApp.url;

  return async () => {
    await webApp.close();
    if (!source) await rm(directory, { recursive: true });
  };
}
