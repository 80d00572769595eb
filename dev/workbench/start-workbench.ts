import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import fastify, { type FastifyInstance } from "fastify";
import { registerApiRoutes, type WorkbenchContext } from "./api-routes";

const LOOPBACK_HOSTNAMES = ["127.0.0.1", "localhost"];

export type Workbench = { url: string; close(): Promise<void> };

export async function startWorkbench(
  context: WorkbenchContext,
  port: number = 0,
): Promise<Workbench> {
  const app = fastify({ forceCloseConnections: true });

  // The mailbox holds sign-in codes, so no other site that is open in the browser may call in.
  app.addHook("onRequest", async (request, reply) => {
    const { origin } = request.headers;
    const isSameOrigin = origin === undefined || origin === `http://${request.host}`;
    if (isSameOrigin && LOOPBACK_HOSTNAMES.includes(request.hostname)) return;
    return reply.code(403).send({ message: "The workbench answers only its own page." });
  });

  registerApiRoutes(app, context);
  await registerPageRoutes(app);
  app.get<{ Params: { index: string } }>("/mail/:index", (request, reply) => {
    const mail = context.standIns.mailbox.messages[Number(request.params.index)];
    if (!mail) return reply.callNotFound();
    reply.header("content-security-policy", "script-src 'none'");
    return reply.type("text/html; charset=utf-8").send(mail.html);
  });

  return { url: await app.listen({ host: "127.0.0.1", port }), close: () => app.close() };
}

async function registerPageRoutes(app: FastifyInstance): Promise<void> {
  const html = await readFile(new URL("page/index.html", import.meta.url));
  app.get("/", (_request, reply) => reply.type("text/html").send(html));

  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL("page/main.tsx", import.meta.url))],
    bundle: true,
    minify: true,
    jsx: "automatic",
    tsconfigRaw: {},
    loader: { ".ttf": "dataurl" },
    outdir: "page",
    write: false,
  });
  const [script, styles] = outputFiles;
  app.get("/main.js", (_request, reply) => reply.type("text/javascript").send(script?.text));
  app.get("/main.css", (_request, reply) => reply.type("text/css").send(styles?.text));
}
