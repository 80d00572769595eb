import type {
  Refusal,
  RouteInput,
  RouteKey,
  RouteParams,
  RouteResponses,
} from "@sillwatch/contract";

/** A route's path parameters together with its query string or body. */
export type RouteValues<Key extends RouteKey> = RouteParams<Key> &
  (RouteInput<Key> extends undefined ? unknown : RouteInput<Key>);

export type ApiResponse<Body> = { status: number; headers: Headers; body: Body };

/** Calls the app API by the keys of the contract's route table. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly headers: Record<string, string> = {},
  ) {}

  withHeaders(headers: Record<string, string>): ApiClient {
    return new ApiClient(this.serverUrl, { ...this.headers, ...headers });
  }

  withToken(token: string): ApiClient {
    return this.withHeaders({ authorization: `Bearer ${token}` });
  }

  /** Returns the response body, and throws on any status but 2xx. */
  async call<Key extends RouteKey>(
    route: Key,
    values?: RouteValues<Key>,
  ): Promise<RouteResponses[Key]> {
    const { status, body } = await this.request(route, values);
    if (status >= 300) throw new Error(`${route} returned ${status}: ${JSON.stringify(body)}`);
    return body as RouteResponses[Key];
  }

  /** Returns the response whatever its status. `values` may be invalid. */
  request<Key extends RouteKey>(
    route: Key,
    values: Record<string, unknown> = {},
  ): Promise<ApiResponse<RouteResponses[Key] | Refusal>> {
    const [method, pattern] = route.split(" ") as [string, string];
    const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(values[name])));
    const input = Object.entries(values).filter(
      ([name, value]) => value !== undefined && !pattern.split("/").includes(`:${name}`),
    );
    if (input.length === 0) return this.send(method, path);
    if (method !== "GET") return this.send(method, path, Object.fromEntries(input));
    const query = new URLSearchParams();
    for (const [name, value] of input) query.set(name, String(value));
    return this.send(method, `${path}?${query}`);
  }

  /** Sends any request. A string `body` goes as it is; any other is serialised as JSON. */
  async send<Body>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    const response = await fetch(`${this.serverUrl}${path}`, {
      method,
      headers: {
        ...(body !== undefined && { "content-type": "application/json" }),
        ...this.headers,
      },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    // Unlike Response.text, Buffer keeps the byte order mark of a CSV.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get("content-type")?.includes("json") && text !== "";
    const { status, headers } = response;
    return { status, headers, body: isJson ? JSON.parse(text) : text || undefined };
  }
}
