import { expect, test } from "vitest";
import { getSensorIcon } from "@/components/sensors/sensor-row-view";
import { createSensor } from "../../../test/app/fixtures";

test.each([
  [{ name: "Hall", entryDoor: true }, "door"],
  [{ name: "Back door" }, "door"],
  [{ name: "台所の窓" }, "window-closed-variant"],
  [{ name: "Fridge" }, "access-point"],
  [{ name: "Window by the door" }, "access-point"],
])("a sensor with %o has the icon %s", (fields, expectedIcon) => {
  expect(getSensorIcon(createSensor(fields))).toBe(expectedIcon);
});
