import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { SAMPLE_GATEWAY_SERIAL, TEST_LOGINS } from "../dev/environment/sample-home";
import { PUSH_RELAY_PATH } from "../dev/stand-ins/push-protocol";

const FORBIDDEN_TEXTS = [
  PUSH_RELAY_PATH,
  SAMPLE_GATEWAY_SERIAL,
  ...TEST_LOGINS.flatMap(({ email, password }) => [email, password]),
];

/** Source maps name each module by its path from the repository's root. */
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test|bench|server)\/|^\/(contract|mobile)\/.*__tests__\//;
const ENTRY_MODULE = "/mobile/index.ts";

const exportDirectory = String(process.argv[2]);
for (const platform of ["web", "android", "ios"]) inspectPlatform(platform);

function inspectPlatform(platform: string): void {
  const directory = join(exportDirectory, "_expo/static/js", platform);
  const code = readFiles(directory, ".js").join("\n");
  const modules = readFiles(directory, ".map").flatMap((map): string[] => JSON.parse(map).sources);

  assert(code.includes("/auth/login"), `The ${platform} bundle is not searchable text`);
  assert(modules.includes(ENTRY_MODULE), `The ${platform} source map lacks ${ENTRY_MODULE}`);
  const findings = [
    ...modules.filter((path) => FORBIDDEN_MODULE_PATTERN.test(path)),
    ...FORBIDDEN_TEXTS.filter((text) => code.includes(text)),
  ];
  assert.deepEqual(findings, [], `The ${platform} bundle holds ${findings.join(", ")}`);
  console.log(`${platform}: no stand-in or test login in ${modules.length} modules`);
}

function readFiles(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(join(directory, name), "utf8"));
}
