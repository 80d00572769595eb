import { once } from "node:events";
import { resolve } from "node:path";
import fastifyStatic from "@fastify/static";
import { WEB_APP_PATH } from "@sillwatch/contract";
import fastify from "fastify";
import { spawnExpo } from "../../../dev/expo-cli";

export type ServedWebApp = { url: string; close(): Promise<void> };

/** Exports an Expo project for the web. `projectDirectory` defaults to the dev entry's. */
export async function exportWebApp(
  outputDirectory: string,
  projectDirectory?: string,
): Promise<void> {
  const args = ["export", "--platform", "web", "--output-dir", outputDirectory];
  const expo = spawnExpo(args, {}, projectDirectory);
  expo.stdout?.resume();
  expo.stderr?.pipe(process.stderr);
  const [exitCode] = await once(expo, "close");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

export async function serveWebApp(exportDirectory: string): Promise<ServedWebApp> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: resolve(exportDirectory), prefix: WEB_APP_PATH });
  app.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
  return { url: await app.listen({ host: "127.0.0.1", port: 0 }), close: () => app.close() };
}
