import { expect, it } from "vitest";
import { encodeBroadcasts, splitPayload } from "../broadcast-payloads";

function createHomeMessage(homeId, name = "Kitchen window") {
  return { kind: "homeMessage", homeId, name: "sensor:update", payload: { name } };
}

function decodeBroadcasts(text, isHomeJoined = (_homeId) => true) {
  const texts = text.split("\f").flatMap((payload) => splitPayload(payload, isHomeJoined));
  return texts.map((json) => JSON.parse(json));
}

const MANY_MESSAGES = Array.from({ length: 300 }, (_, index) =>
  createHomeMessage(`home-${index}`, "玄関".repeat(index % 15)),
);

it("keeps every payload under PostgreSQL's 8,000 bytes", () => {
  const payloads = encodeBroadcasts(MANY_MESSAGES).split("\f");

  expect(Math.max(...payloads.map((payload) => Buffer.byteLength(payload)))).toBeLessThan(8_000);
});

it("keeps the order of broadcasts across payloads", () => {
  expect(decodeBroadcasts(encodeBroadcasts(MANY_MESSAGES))).toEqual(MANY_MESSAGES);
});

it("keeps a name that holds the separators", () => {
  const broadcasts = [createHomeMessage("home", "a\nb\fc d")];

  expect(decodeBroadcasts(encodeBroadcasts(broadcasts))).toEqual(broadcasts);
});

it("skips the messages of homes that no socket has joined", () => {
  const text = encodeBroadcasts([createHomeMessage("joined"), createHomeMessage("other")]);

  expect(decodeBroadcasts(text, (homeId) => homeId === "joined")).toMatchObject([
    { homeId: "joined" },
  ]);
});

it("keeps a member's removal from a home that no socket has joined", () => {
  const broadcasts = [{ kind: "memberRemoved", homeId: "home", userId: "user" }];

  expect(decodeBroadcasts(encodeBroadcasts(broadcasts), () => false)).toEqual(broadcasts);
});
