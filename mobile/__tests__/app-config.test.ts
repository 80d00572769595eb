import { WEB_APP_PATH } from "@sillwatch/contract";
import { afterEach, expect, test, vi } from "vitest";
import createConfig from "../app.config";
import appJson from "../app.json";

afterEach(() => vi.unstubAllEnvs());

function createConfigFor(serverUrl) {
  vi.stubEnv("EXPO_PUBLIC_SERVER_URL", serverUrl);
  return createConfig({ config: appJson.expo });
}

test("a build for an HTTPS server claims that server's mailed links", () => {
  const { ios, android } = createConfigFor("https://sillwatch.example.com/");
  expect(ios.associatedDomains).toEqual(["applinks:sillwatch.example.com"]);
  expect(android.intentFilters).toMatchObject([
    { data: { scheme: "https", host: "sillwatch.example.com", pathPrefix: `${WEB_APP_PATH}/` } },
  ]);
});

test.each([undefined, "http://localhost:4000"])(
  "a build for the server %s claims no links",
  (serverUrl) => {
    const { ios, android } = createConfigFor(serverUrl);
    expect(ios.associatedDomains).toBeUndefined();
    expect(android.intentFilters).toBeUndefined();
  },
);
