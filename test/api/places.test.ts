import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { signUp, TestServer, type TestUser } from "../harness";

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await TestServer.start();
  user = await signUp(server);
});

afterAll(() => server.close());

async function searchPlaces(q) {
  return (await user.call("GET /places", { q })).places;
}

describe("a typed town", () => {
  it.each([
    ["Paris", "Paris", "Europe/Paris"],
    ["london", "London", "Europe/London"],
    ["ＴＯＫＹＯ", "Tokyo", "Asia/Tokyo"],
    ["Setagaya", "Setagaya", "Asia/Tokyo"],
    ["new york", "New York City", "America/New_York"],
    ["Brooklyn", "Brooklyn", "America/New_York"],
    ["sao paulo", "São Paulo", "America/Sao_Paulo"],
    ["lodz", "Łódź", "Europe/Warsaw"],
    ["Saint Louis", "St. Louis", "America/Chicago"],
    ["San Fran", "San Francisco", "America/Los_Angeles"],
  ])("ranks the expected town first for %s", async (query, name, timezone) => {
    expect((await searchPlaces(query))[0]).toMatchObject({ name, timezone });
  });

  it.each([
    ["Paris, Texas", "Paris", "Texas"],
    ["paris tx", "Paris", "Texas"],
    ["Bend OR", "Bend", "Oregon"],
    ["London, Canada", "London", "Ontario"],
    ["Cambridge, UK", "Cambridge", "England"],
    ["Washington, D.C.", "Washington", "District of Columbia"],
    ["Frankfurt, Germany", "Frankfurt am Main", "Hesse"],
    ["Setagaya City, Tokyo", "Setagaya", "Tokyo"],
    ["Tokyo Setagaya-ku", "Setagaya", "Tokyo"],
    ["12 Main St, Springfield, IL 62701", "Springfield", "Illinois"],
  ])("narrows %s by its region or country", async (query, name, region) => {
    expect((await searchPlaces(query))[0]).toMatchObject({ name, region });
  });

  it.each([
    ["東京", "Tokyo"],
    ["世田谷", "世田谷区"],
    ["せたがや", "世田谷区"],
    ["東京都世田谷区三軒茶屋１－２－３", "世田谷区"],
    ["〒１５４ー００１７", "世田谷区"],
    ["横浜", "横浜市"],
    ["京都", "京都市"],
    ["神奈川県", "横浜市"],
    ["札幌市中央区", "札幌市"],
    ["茅ケ崎", "茅ヶ崎市"],
    ["奥多摩町", "西多摩郡"],
    ["ぎんざ", "Ginza"],
  ])("finds the Japanese input %s", async (query, name) => {
    expect((await searchPlaces(query))[0]).toMatchObject({ name, timezone: "Asia/Tokyo" });
  });

  it("gives a town the same position in both scripts", async () => {
    const [{ lat, lon }] = await searchPlaces("Setagaya");

    expect((await searchPlaces("世田谷区"))[0]).toMatchObject({ lat, lon });
  });

  it.each(["Qqqq", "Qqqq, France", "%", "-", "9999999", "🏠"])(
    "finds nothing for %s",
    async (query) => {
      expect(await searchPlaces(query)).toEqual([]);
    },
  );

  it("returns at most ten places", async () => {
    expect(await searchPlaces("San")).toHaveLength(10);
  });

  it("answers each of several concurrent searches with its own result", async () => {
    const names = ["Paris", "London", "Tokyo", "Sydney"];

    const results = await Promise.all(names.map(searchPlaces));

    expect(results.map(([{ name }]) => name)).toEqual(names);
  });
});

describe("typed coordinates", () => {
  it("keep their position, and take the nearest town's name and the time zone", async () => {
    expect(await searchPlaces("33.66° N, 95.55° W")).toEqual([
      {
        name: "Paris",
        region: "Texas",
        country: "US",
        lat: 33.66,
        lon: -95.55,
        timezone: "America/Chicago",
      },
    ]);
  });

  it("have no country when no town is near", async () => {
    expect(await searchPlaces("-40, -130")).toMatchObject([{ name: "-40, -130", country: null }]);
  });

  it("are refused with the cause when out of range", async () => {
    const response = await user.request("GET /places", { q: "139.65, 35.64" });

    expect(response).toMatchObject({ status: 400, body: { code: "latitude", field: "q" } });
  });
});
