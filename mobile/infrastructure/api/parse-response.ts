import { NEXT_CURSOR_HEADER, type Refusal } from "@sillwatch/contract";
import { type AxiosResponse, HttpStatusCode } from "axios";
import type { CallFailure, CallOutcome } from "@/domain/call-outcome";

/** A proxy or captive portal can send any status, so only the server's own formats are trusted. */
export function parseResponse({ status, headers, data }: AxiosResponse): CallOutcome<unknown> {
  if (status >= HttpStatusCode.MultipleChoices) return parseFailure(status, data);
  if (String(headers["content-type"]).startsWith("text/csv")) {
    const nextCursor = headers[NEXT_CURSOR_HEADER] ?? null;
    return { kind: "accepted", data: { text: data, nextCursor } };
  }
  if (isObject(data)) return { kind: "accepted", data };
  const isEmpty = status !== HttpStatusCode.Ok && !data;
  return isEmpty ? { kind: "accepted", data: null } : { kind: "neverSent" };
}

function parseFailure(status: number, body: unknown): CallFailure {
  if (status === HttpStatusCode.GatewayTimeout) return { kind: "unanswered" };
  if (status >= HttpStatusCode.BadGateway || !isRefusal(body)) return { kind: "neverSent" };
  return { kind: "refused", status, refusal: body };
}

function isRefusal(body: unknown): body is Refusal {
  return isObject(body) && typeof body.code === "string" && typeof body.message === "string";
}

function isObject(body: unknown): body is Record<string, unknown> {
  return typeof body === "object" && body !== null;
}
