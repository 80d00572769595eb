import { describe, expect, it } from "vitest";
import {
  addSensorSchema,
  claimGatewaySchema,
  createHomeSchema,
  historyQuerySchema,
  magicSchema,
  parseInput,
  signUpSchema,
  updateHomeSchema,
  updateSensorSchema,
} from "../index";

const home = { name: "Maple Street", timezone: "Asia/Tokyo" };

describe("input normalization", () => {
  it("accepts a serial and a pairing code typed on a Japanese keyboard", () => {
    const input = {
      type: "wifi",
      serial: "ｇｗ７ｋ－２ｍ９ｑ　１ａ４ｂ",
      pairingCode: "４８２ー９１５",
    };

    expect(parseInput(claimGatewaySchema, input)).toEqual({
      ok: true,
      value: { type: "wifi", serial: "GW7K2M9Q1A4B", pairingCode: "482915" },
    });
  });

  it("accepts an e-mail address in any case and width", () => {
    expect(parseInput(magicSchema, { email: " Ｏｗｎｅｒ＠Example。com " })).toEqual({
      ok: true,
      value: { email: "owner@example.com" },
    });
  });

  it("preserves the script and width of a name", () => {
    const result = parseInput(addSensorSchema, { serial: "SN4X8P2L0C7D", name: "　玄関Ａ " });

    expect(result).toMatchObject({ value: { name: "玄関Ａ" } });
  });

  it("converts a blank optional text to null", () => {
    expect(parseInput(updateSensorSchema, { location: "  " })).toEqual({
      ok: true,
      value: { location: null },
    });
  });

  it("treats empty query parameters as absent", () => {
    const query = { type: "", sensor: "", member: "", from: "", to: "", cursor: "" };

    expect(parseInput(historyQuerySchema, query)).toEqual({ ok: true, value: {} });
  });

  it("accepts a year-first date with slashes", () => {
    expect(parseInput(historyQuerySchema, { from: "2025/3/2" })).toEqual({
      ok: true,
      value: { from: "2025-03-02" },
    });
  });
});

describe("input validation", () => {
  it("counts a name's length in code points", () => {
    expect(parseInput(createHomeSchema, { ...home, name: "🏠".repeat(40) }).ok).toBe(true);
  });

  it.each([
    [createHomeSchema, { ...home, name: "🏠".repeat(41) }, "name", "homeNameLength"],
    [createHomeSchema, { ...home, name: "a\u0000b" }, "name", "unsupportedCharacter"],
    [createHomeSchema, { ...home, name: "a\ud800" }, "name", "unsupportedCharacter"],
    [createHomeSchema, { ...home, lat: 35 }, "lat", "position"],
    [updateHomeSchema, { name: " " }, "name", "homeNameLength"],
    [updateHomeSchema, { sirenSeconds: 29 }, "sirenSeconds", "sirenSeconds"],
    [signUpSchema, { email: "a@example.com", password: "1234567" }, "password", "passwordTooShort"],
    [signUpSchema, { email: "a@example", password: "12345678" }, "email", "email"],
    [historyQuerySchema, { from: "2025-02-30" }, "from", "date"],
    [historyQuerySchema, { from: "2025-03-02", to: "2025-03-01" }, "from", "dateOrder"],
  ])("names the field and the cause (case %#)", (schema, input, field, code) => {
    expect(parseInput(schema, input)).toEqual({ ok: false, field, code });
  });

  it("rejects JSON that makes yup throw a TypeError", () => {
    expect(parseInput(createHomeSchema, { ...home, name: { toString: 1 } })).toMatchObject({
      ok: false,
      code: "invalidValue",
    });
  });
});
