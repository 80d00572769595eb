import { expect, test } from "vitest";
import { getHomeCardView } from "@/components/homes/home-card-view";
import { getProtection } from "@/domain/protection";
import { createHome, NOW_MS, toIsoTime } from "../../../test/app/fixtures";

function getView(fields, isLive = true) {
  const home = createHome({ armState: "armed", ...fields });
  return getHomeCardView(home, getProtection(home, NOW_MS), isLive);
}

test("an armed home with an online gateway and guarding sensors is green", () => {
  expect(getView({})).toMatchObject({ tone: "green", statusKey: "homes.armState.armed" });
});

test("a cached armed home is not green", () => {
  expect(getView({}, false).tone).toBeUndefined();
});

test("a siren whose time is over no longer shows", () => {
  expect(getView({ sirenUntil: toIsoTime(0) }).tone).toBe("green");
});

test.each([
  [{ gatewayStatus: "offline" }, "unreachable"],
  [{ gatewayStatus: null }, "unreachable"],
  [{ armPending: true }, "arming"],
  [{ armPending: true, armError: "busy" }, "armFailed"],
  [{ guardingSensorCount: 0 }, "unguarded"],
  [{ openSensorCount: 1 }, "leftOpen"],
  [{ entryDelayUntil: toIsoTime(10) }, "entryDelay"],
  [{ sirenUntil: toIsoTime(10), gatewayStatus: "offline" }, "alarm"],
])("an armed home with %o shows as %s and is not green", (fields, expectedStatus) => {
  const view = getView(fields);
  expect(view.statusKey).toBe(`homes.status.${expectedStatus}`);
  expect(view.tone).not.toBe("green");
});

test("a cached home does not say that its gateway is online", () => {
  expect(getView({}, false).gatewayKey).toBe("homes.gateway.unknown");
});
