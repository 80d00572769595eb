import { expect, test } from "vitest";
import { formatPlaceName, mergePlaces } from "@/domain/places";

const createPlace = (name, region, lat = 0) => ({
  name,
  region,
  lat,
  lon: 0,
  country: null,
  timezone: "UTC",
});

test.each([
  ["Setagaya", "Tokyo", "Setagaya, Tokyo"],
  ["Tokyo", "Tokyo", "Tokyo"],
  ["世田谷区", "東京都", "東京都世田谷区"],
  ["-40, -130", null, "-40, -130"],
])("%s in %s is named %s", (name, region, expected) => {
  expect(formatPlaceName(createPlace(name, region))).toBe(expected);
});

test("the geocoder's match replaces the listed town of the same name", () => {
  const geocodedPlace = createPlace("Paris", "Texas", 33.7);
  const listedPlaces = [createPlace("Paris", "Ontario"), createPlace("Paris", "Texas", 33.6)];

  expect(mergePlaces([geocodedPlace], listedPlaces)).toEqual([geocodedPlace, listedPlaces[0]]);
});
