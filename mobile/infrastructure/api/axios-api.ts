import { type RouteKey, SECOND_MS } from "@sillwatch/contract";
import axios, { AxiosError, type AxiosRequestConfig, isAxiosError } from "axios";
import type { CallOutcome } from "@/domain/call-outcome";
import type { Api, ApiRequest, Caller, RouteResult } from "@/domain/ports/Api";
import { parseResponse } from "@/infrastructure/api/parse-response";

const CALL_TIMEOUT_MS = 15 * SECOND_MS;

export function createAxiosApi(serverUrl: string, timeoutMs = CALL_TIMEOUT_MS): Api {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return {
    async call<Key extends RouteKey>(
      request: ApiRequest<Key>,
      caller: Caller,
    ): Promise<CallOutcome<RouteResult<Key>>> {
      const deadlineMs = Date.now() + timeoutMs;
      try {
        const response = await client.request(buildRequestConfig(request, caller));
        return parseResponse(response) as CallOutcome<RouteResult<Key>>;
      } catch (error) {
        const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
        // Android reports an expired timeout as a network error, so the elapsed time also counts.
        return { kind: isTimeout || Date.now() >= deadlineMs ? "unanswered" : "neverSent" };
      }
    },
  };
}

function buildRequestConfig({ route, args }: ApiRequest, caller: Caller): AxiosRequestConfig {
  const [method, pathPattern = ""] = route.split(" ");
  const input: Record<string, unknown> = {};
  let url = pathPattern;
  for (const [name, value] of Object.entries(args)) {
    if (pathPattern.includes(`:${name}`)) url = url.replace(`:${name}`, encodeURIComponent(value));
    else input[name] = value;
  }
  return {
    method,
    url,
    params: method === "GET" ? input : undefined,
    data: method === "POST" || method === "PATCH" ? input : undefined,
    headers: {
      "Accept-Language": caller.language,
      Authorization: caller.token === null ? undefined : `Bearer ${caller.token}`,
    },
  };
}
