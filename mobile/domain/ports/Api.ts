import type {
  Language,
  RouteInput,
  RouteKey,
  RouteParams,
  RouteResponses,
} from "@sillwatch/contract";
import type { CallOutcome } from "@/domain/call-outcome";

/** The path parameters and the input of a route, in one object. */
export type RouteArgs<Key extends RouteKey> = RouteParams<Key> &
  (RouteInput<Key> extends undefined ? unknown : RouteInput<Key>);

/** `nextCursor` is set when rows remain for another part. */
export type CsvPart = { text: string; nextCursor: string | null };

type ToResult<Body> = Body extends string ? CsvPart : Body extends undefined ? null : Body;

export type RouteResult<Key extends RouteKey> = ToResult<RouteResponses[Key]>;

export type ApiRequest<Key extends RouteKey = RouteKey> = { route: Key; args: object };

export type Caller = { token: string | null; language: Language };

export interface Api {
  /** Never rejects, and never repeats the request. */
  call<Key extends RouteKey>(
    request: ApiRequest<Key>,
    caller: Caller,
  ): Promise<CallOutcome<RouteResult<Key>>>;
}
