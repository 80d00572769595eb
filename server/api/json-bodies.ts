import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from "node:http";
import { LIMITS } from "@sillwatch/contract";
import { RefusalError } from "../domain/RefusalError";

const decoder = new TextDecoder();

/** Reads the body as JSON, whatever its Content-Type says. It never settles for an aborted request. */
export function readJsonBody(request: IncomingMessage): Promise<unknown> {
  return new Promise((resolve, reject) => {
    if (Number(request.headers["content-length"]) > LIMITS.bodyBytes) {
      throw new RefusalError("bodyTooLarge");
    }
    const chunks: Buffer[] = [];
    let byteCount = 0;
    request.on("data", (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount <= LIMITS.bodyBytes) chunks.push(chunk);
      else reject(new RefusalError("bodyTooLarge"));
    });
    request.on("end", () => {
      try {
        resolve(JSON.parse(decoder.decode(Buffer.concat(chunks))));
      } catch {
        reject(new RefusalError("malformedRequest"));
      }
    });
  });
}

export function sendJson(response: ServerResponse, status: number, body: object): void {
  // A proxy's restart closes every poll at once, and responding to each would hold up alarms.
  if (response.destroyed) return;
  const text = JSON.stringify(body);
  const headers: OutgoingHttpHeaders = {
    "content-type": "application/json; charset=utf-8",
    "content-length": Buffer.byteLength(text),
  };
  response.writeHead(status, headers).end(text);
}
