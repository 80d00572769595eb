import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeEach, expect, test } from "vitest";
import { startTestServer } from "../harness";
import { createTemporaryDirectory, runScript } from "./run-script";

const INDEX_HTML = "<!doctype html><title>Sillwatch</title>";
const BUNDLE_NAME = "index-0123456789abcdef0123456789abcdef.js";
const BUNDLE_SOURCE = "console.log(1);";

let serverUrl: string;
let directory: string;

beforeEach(async () => {
  const parentDirectory = await createTemporaryDirectory();
  directory = join(parentDirectory, "dist");
  await mkdir(directory);
  await writeFile(join(parentDirectory, "outside.txt"), "outside");
  await writeFile(join(directory, "index.html"), INDEX_HTML);
  await writeFile(join(directory, BUNDLE_NAME), BUNDLE_SOURCE);
  serverUrl = (await startTestServer({ env: { WEB_APP_DIRECTORY: directory } })).url;
});

test("the root and every mailed link open the app, which is revalidated on each visit", async () => {
  for (const path of ["/", "/app", "/app/alerts/1", "/app/magic?code=1&email=a%40example.com"]) {
    const response = await fetch(`${serverUrl}${path}`);

    expect(await response.text()).toBe(INDEX_HTML);
    expect(response.headers.get("cache-control")).toContain("max-age=0");
  }
});

test("the app's headers work on plain HTTP and keep a mailed code out of Referer", async () => {
  const { headers } = await fetch(`${serverUrl}/app/`);

  expect(headers.get("content-security-policy")).toContain("default-src 'self'");
  expect(headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
  expect(headers.get("referrer-policy")).toBe("no-referrer");
});

test("a bundle is served precompressed and cached for a year", async () => {
  await runScript("build/compress-web-app.ts", { args: [directory] });

  for (const encoding of ["br", "gzip"]) {
    const headers = { "accept-encoding": encoding };
    const response = await fetch(`${serverUrl}/app/${BUNDLE_NAME}`, { headers });

    expect(await response.text()).toBe(BUNDLE_SOURCE);
    expect(response.headers.get("content-encoding")).toBe(encoding);
    expect(response.headers.get("cache-control")).toMatch(/max-age=31\d{6}, immutable/);
  }
});

test("a missing file, or one outside the app, is refused", async () => {
  const paths = ["missing.js", "..%2Foutside.txt", "%00.js", "%E0.js", `${"a".repeat(300)}.js`];
  for (const path of [
    ...paths,
    "index.html/a.js",
    encodeURIComponent(join(directory, "../outside.txt")),
  ]) {
    expect([400, 404], path).toContain((await fetch(`${serverUrl}/app/${path}`)).status);
  }
});
