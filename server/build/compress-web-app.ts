import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { DEFAULT_WEB_APP_DIRECTORY } from "../composition/settings";

const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|json|svg|ttf|ico)$/;

const directory = process.argv[2] ?? DEFAULT_WEB_APP_DIRECTORY;
for (const name of readdirSync(directory, { recursive: true, encoding: "utf8" })) {
  if (!COMPRESSIBLE_FILE_PATTERN.test(name)) continue;
  const path = join(directory, name);
  const content = readFileSync(path);
  writeFileSync(`${path}.br`, brotliCompressSync(content));
  writeFileSync(`${path}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
}
