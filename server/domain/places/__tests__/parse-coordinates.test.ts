import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseCoordinates } from "../parse-coordinates";

describe("parseCoordinates", () => {
  it.each([
    ["35.646, 139.653", 35.646, 139.653],
    ["35.646,139.653", 35.646, 139.653],
    ["35.646   139.653", 35.646, 139.653],
    ["(35.646, 139.653)", 35.646, 139.653],
    ["３５．６４６、１３９．６５３", 35.646, 139.653],
    ["lat: 35.646 lng: 139.653", 35.646, 139.653],
    ["geo:35.646,139.653", 35.646, 139.653],
    ["35,139", 35, 139],
    ["48,857 2,352", 48.857, 2.352],
    ["48,857; -2,352", 48.857, -2.352],
    ["48,857, 2,352", 48.857, 2.352],
    ["−33.87, +151.21", -33.87, 151.21],
    ["40.71° N, 74.01° W", 40.71, -74.01],
    ["33.87s 151.21e", -33.87, 151.21],
    ["N35.646 E139.653", 35.646, 139.653],
    ["139.653E 35.646N", 35.646, 139.653],
    [`35°30'36"N 139°45'00.0"E`, 35.51, 139.75],
    ["35º 30′ 36″ S, 139º 45′ W", -35.51, -139.75],
    ["北緯35度30分36秒 東経139度45分", 35.51, 139.75],
  ])("reads %s", (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({ lat, lon });
  });

  it.each(["Paris", "154-0017", "154 0017", "114 55", "10001", "35.646", "1 2 3", "N1 9GU"])(
    "does not take %s for coordinates",
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );

  it.each([
    ["139.653, 35.646", "latitude"],
    ["35°61'N 139°E", "latitude"],
    ["35.6, 181", "longitude"],
    ["35.6N 39.6N", "longitude"],
  ])("refuses %s with the code %s", (text, code) => {
    expect(() => parseCoordinates(text)).toThrow(expect.objectContaining({ code, field: "q" }));
  });

  it("reads back any decimal pair", () => {
    const createDegrees = (limit) =>
      fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);

    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
        expect(parseCoordinates(`${lat}, ${lon}`)).toEqual({ lat, lon });
      }),
      { seed: 1 },
    );
  });
});
