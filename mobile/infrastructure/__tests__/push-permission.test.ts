import { expect, test } from "vitest";
import { parsePushPermission } from "@/infrastructure/push/push-permission";

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const REFUSED = { status: "denied", granted: false, canAskAgain: false };

test.each([
  ["an accepted prompt", "granted", GRANTED],
  ["a refused prompt", "denied", REFUSED],
  [
    "iOS before the prompt",
    "undetermined",
    { ...REFUSED, status: "undetermined", canAskAgain: true },
  ],
  ["Android before the prompt", "undetermined", { ...REFUSED, canAskAgain: true }],
  ["Android with notifications switched off", "denied", { ...GRANTED, status: "denied" }],
])("%s counts as %s", (_state, expected, response) => {
  expect(parsePushPermission(response, false)).toBe(expected);
});

test("a blocked alarm channel counts as denied although the permission is granted", () => {
  expect(parsePushPermission(GRANTED, true)).toBe("denied");
});
