import type { Broadcast } from "../../domain/broadcast";

// A NOTIFY payload holds one broadcast a line: a home id, a space, then the broadcast as JSON.
// The id lets a process skip the homes that none of its sockets has joined. Without one, all read it.

export const BROADCAST_CHANNEL = "sillwatch";

/** PostgreSQL refuses a longer payload. */
const MAX_PAYLOAD_BYTES = 7_999;

/** Sends the result of `encodeBroadcasts`, given as `$1`. */
export const PUBLISH_SQL = `select count(pg_notify('${BROADCAST_CHANNEL}', payload))
  from unnest(string_to_array($1, E'\\f')) as payload`;

/** Packs `broadcasts` into as few payloads as possible, separated by form feeds. */
export function encodeBroadcasts(broadcasts: Broadcast[]): string {
  let text = "";
  let payloadBytes = 0;
  for (const broadcast of broadcasts) {
    const homeId = broadcast.kind === "homeMessage" ? broadcast.homeId : "";
    const line = `${homeId} ${JSON.stringify(broadcast)}\n`;
    const lineBytes = Buffer.byteLength(line);
    if (payloadBytes + lineBytes > MAX_PAYLOAD_BYTES) {
      text += "\f";
      payloadBytes = 0;
    }
    text += line;
    payloadBytes += lineBytes;
  }
  return text;
}

/** Returns the JSON text of each broadcast in `payload` that this process must handle. */
export function splitPayload(payload: string, isHomeJoined: (homeId: string) => boolean): string[] {
  const texts: string[] = [];
  for (const line of payload.trimEnd().split("\n")) {
    const homeId = line.slice(0, line.indexOf(" "));
    if (homeId === "" || isHomeJoined(homeId)) texts.push(line.slice(homeId.length + 1));
  }
  return texts;
}
