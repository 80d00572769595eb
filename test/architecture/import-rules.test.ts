import { spawnSync } from "node:child_process";
import { copyFile, mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { stripVTControlCharacters } from "node:util";
import { beforeAll, expect, test } from "vitest";
import config from "../../.dependency-cruiser.js";

/** The rule, the planted file, and the import that breaks the rule. */
const VIOLATIONS = [
  ["no-cycles", "contract/cycle.ts", "./target"],
  ["no-unresolved-imports", "dev/planted.ts", "./missing"],
  ["no-dev-code-in-production", "server/uses-dev.ts", "../dev/planted"],
  ["workspaces-share-only-contract", "mobile/uses-server.ts", "../server/uses-dev"],
  ["no-packages-in-domain", "server/domain/uses-package.ts", "pg"],
  ["no-contract-in-design-system", "mobile/design-system/uses-contract.ts", "../../contract/cycle"],
  ["device-packages-only-in-infrastructure", "mobile/screens/uses-package.ts", "axios"],
  ["mobile-i18n-layer", "mobile/i18n/planted.ts", "@/domain/target"],
  ["mobile-domain-layer", "mobile/domain/planted.ts", "@/infrastructure/target"],
  ["mobile-infrastructure-layer", "mobile/infrastructure/planted.ts", "@/store/target"],
  ["mobile-store-layer", "mobile/store/planted.ts", "@/infrastructure/target"],
  ["mobile-composition-layer", "mobile/composition/planted.ts", "@/screens/target"],
  ["mobile-design-system-layer", "mobile/design-system/planted.ts", "@/i18n/target"],
  ["mobile-components-layer", "mobile/components/planted.ts", "@/store/target"],
  ["mobile-screens-layer", "mobile/screens/planted.ts", "@/infrastructure/target"],
  ["mobile-app-layer", "mobile/app/planted.ts", "@/infrastructure/target"],
  ["server-domain-layer", "server/domain/planted.ts", "../infrastructure/target"],
  ["server-i18n-layer", "server/i18n/planted.ts", "../services/target"],
  ["server-infrastructure-layer", "server/infrastructure/planted.ts", "../services/target"],
  ["server-services-layer", "server/services/planted.ts", "../api/target"],
  ["server-api-layer", "server/api/planted.ts", "../composition/target"],
  ["server-composition-layer", "server/composition/planted.ts", "../admin/target"],
  ["server-admin-layer", "server/admin/planted.ts", "../api/target"],
] as const;

let exitCode: number | null;
let report: string;

beforeAll(async () => {
  const root = await mkdtemp(join(tmpdir(), "sillwatch-imports-"));
  for (const name of ["package.json", ".dependency-cruiser.js", ".dependency-cruiser.aliases.js"]) {
    await copyFile(name, join(root, name));
  }
  await symlink(resolve("node_modules"), join(root, "node_modules"));
  for (const [, path, specifier] of VIOLATIONS) {
    await mkdir(join(root, dirname(path)), { recursive: true });
    await writeFile(join(root, dirname(path), "target.ts"), "export {};");
    await writeFile(join(root, path), `import "${specifier}";`);
  }
  await writeFile(join(root, "contract/target.ts"), 'import "./cycle";');

  const result = spawnSync("npm", ["run", "check:imports"], { cwd: root, encoding: "utf8" });
  exitCode = result.status;
  report = stripVTControlCharacters(result.stdout + result.stderr);
  return () => rm(root, { recursive: true });
});

test("check:imports exits with the number of planted violations", () => {
  expect(exitCode, report).toBe(VIOLATIONS.length);
});

test.each(VIOLATIONS)("the rule %s reports %s", (ruleName, path) => {
  expect(report).toContain(`error ${ruleName}: ${path}`);
});

test("every rule has a planted violation", () => {
  const ruleNames = config.forbidden.map((rule) => rule.name);
  expect(VIOLATIONS.map(([ruleName]) => ruleName)).toEqual(ruleNames);
});
