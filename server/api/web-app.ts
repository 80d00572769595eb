import { existsSync } from "node:fs";
import { extname, join } from "node:path";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { WEB_APP_PATH } from "@sillwatch/contract";
import type { FastifyInstance } from "fastify";
import type { Logger } from "pino";

const INDEX_FILE = "index.html";

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@]/;

/** Omits helmet's `upgrade-insecure-requests`, which breaks the app on plain HTTP. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web and expo-font insert style elements.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves the exported web app. A path without a file extension is one of its screens. */
export async function serveWebApp(
  app: FastifyInstance,
  { directory, log }: { directory: string; log: Logger },
): Promise<void> {
  if (!existsSync(join(directory, INDEX_FILE))) {
    log.warn("The web app is not built, so mailed links will not open. Run `npm run build`");
  }
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    // Browsers report these two headers as errors on plain HTTP.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(fastifyStatic, {
    root: directory,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  const options = { config: { access: "public" } } as const;
  for (const path of ["/", WEB_APP_PATH]) {
    app.get(path, options, (_request, reply) => reply.redirect(`${WEB_APP_PATH}/`));
  }
  app.get<{ Params: { "*": string } }>(`${WEB_APP_PATH}/*`, options, (request, reply) => {
    const path = request.params["*"];
    if (extname(path) === "") return reply.sendFile(INDEX_FILE);
    const caching = HASHED_FILE_PATTERN.test(path) ? { maxAge: "1y", immutable: true } : {};
    return reply.sendFile(path, caching);
  });
}
