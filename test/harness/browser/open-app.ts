import { randomUUID } from "node:crypto";
import { createRequire } from "node:module";
import type { Page } from "@playwright/test";
import { type Session, WEB_APP_PATH } from "@sillwatch/contract";
import type { ReverseProxy } from "../../../dev/ReverseProxy";
import { PUSH_STORAGE_KEYS } from "../../../dev/stand-ins/push-protocol";
import type { PushPermission } from "../../../mobile/domain/ports/PushReceiver";
import type { TestServer, TestUser } from "../backend";

// mobile/ is a CommonJS package, which Playwright compiles only when it is required.
const require = createRequire(import.meta.url);
const { STORAGE_KEYS } = require("../../../mobile/store/persistence/storage-keys.ts");

export type OpenAppOptions = {
  /** A deep link below /app/, such as `homes/${homeId}`. */
  path?: string;
  /** Defaults to "granted". */
  pushPermission?: PushPermission;
  /** Shows this device's pushes as banners, which cover the screen's header. */
  showPushes?: boolean;
  /** A page of another browser context, for a second phone. */
  page?: Page;
};

/** Opens the app with the session of `user`, or signed out for null. */
export type OpenApp = (user: TestUser | null, options?: OpenAppOptions) => Promise<void>;

export function createAppOpener(
  defaultPage: Page,
  server: TestServer,
  proxy: ReverseProxy,
): OpenApp {
  return async (user, options = {}) => {
    const { path = "", pushPermission = "granted", showPushes, page = defaultPage } = options;
    await seedStorage(page, user?.session, pushPermission);
    if (showPushes) {
      server.push.on("sent", ({ tokens, payload }) => proxy.pushRelay.deliverPush(tokens, payload));
    }

    const registersToken = user && showPushes && pushPermission === "granted";
    await Promise.all([
      registersToken && page.waitForResponse("**/push-tokens"),
      page.goto(`${proxy.url}${WEB_APP_PATH}/${path}`),
    ]);
  };
}

/** Fills local storage before the next page load only, so that a reload keeps later changes. */
export async function seedStorage(
  page: Page,
  session: Session | undefined,
  pushPermission: PushPermission,
): Promise<void> {
  const items = {
    [PUSH_STORAGE_KEYS.permission]: pushPermission,
    ...(session && {
      [STORAGE_KEYS.token]: JSON.stringify(session.token),
      [STORAGE_KEYS.user]: JSON.stringify(session.user),
    }),
  };
  await page.addInitScript(
    ({ items, markerKey }) => {
      if (location.protocol !== "http:" || localStorage.getItem(markerKey)) return;
      localStorage.setItem(markerKey, "true");
      for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
    },
    { items, markerKey: `seeded-${randomUUID()}` },
  );
}
