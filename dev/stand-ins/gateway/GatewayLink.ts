import {
  type GatewayCommandsResponse,
  type GatewayEventsResponse,
  type GatewayMessage,
  SECOND_MS,
} from "@sillwatch/contract";

const RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;

export type LinkFailure =
  /** 400: sending the same request again cannot succeed. */
  | "rejected"
  /** Any other status, a timeout or a network error. */
  | "unreachable";

export type LinkResult<Body> = { outcome: "delivered"; body: Body } | { outcome: LinkFailure };

/** The two HTTP calls of the gateway protocol. Neither throws. */
export class GatewayLink {
  constructor(
    private readonly serverUrl: string,
    private readonly secret: string,
  ) {}

  postMessages(messages: GatewayMessage[]): Promise<LinkResult<GatewayEventsResponse>> {
    return this.request("/gateway/events", {
      method: "POST",
      body: JSON.stringify(messages.length === 1 ? messages[0] : messages),
      signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
    });
  }

  /** Without `signal` the call has the usual timeout, so pass one for a long poll. */
  getCommands(
    waitSeconds: number,
    signal: AbortSignal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  ): Promise<LinkResult<GatewayCommandsResponse>> {
    return this.request(`/gateway/commands?wait=${waitSeconds}`, { signal });
  }

  private async request<Body>(path: string, init: RequestInit): Promise<LinkResult<Body>> {
    const headers = { authorization: `Bearer ${this.secret}`, "content-type": "application/json" };
    try {
      const response = await fetch(`${this.serverUrl}${path}`, { ...init, headers });
      const text = await response.text();
      if (response.ok) return { outcome: "delivered", body: JSON.parse(text) };
      return { outcome: response.status === 400 ? "rejected" : "unreachable" };
    } catch {
      return { outcome: "unreachable" };
    }
  }
}
