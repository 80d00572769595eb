import type { HomeMessages } from "@sillwatch/contract";

export type HomeMessage = {
  [Name in keyof HomeMessages]: { name: Name; payload: HomeMessages[Name] };
}[keyof HomeMessages];

/** What a transaction tells every server process, in commit order. */
export type Broadcast =
  | ({ kind: "homeMessage"; homeId: string } & HomeMessage)
  | { kind: "memberAdded" | "memberRemoved"; homeId: string; userId: string }
  | { kind: "sessionEnded"; sessionId: string }
  /** The gateway's commands, pairing or secret changed, so its held polls read again. */
  | { kind: "gatewayChanged"; serial: string };

export function createHomeBroadcast(homeId: string, message: HomeMessage): Broadcast {
  return { kind: "homeMessage", homeId, ...message };
}

/** Makes the home's clients refetch it. */
export function createInvalidateBroadcast(homeId: string): Broadcast {
  return createHomeBroadcast(homeId, { name: "home:invalidate", payload: { homeId } });
}
