import type { Dispatch, UnknownAction } from "@reduxjs/toolkit";
import type { RouteKey } from "@sillwatch/contract";
import type { ApiRequest, RouteArgs, RouteResult } from "@/domain/ports/Api";
import type { RealtimeMessage } from "@/domain/ports/Realtime";
import { messagesReceived } from "@/store/actions";
import type { Tag, TagType } from "@/store/api/api";
import type { CallMeta } from "@/store/api/base-query";

/** RTK Query lets callers omit an argument only if its type is `void`. */
type NoArgs = ReturnType<() => void>;

type EndpointArgs<Key extends RouteKey> = keyof RouteArgs<Key> extends never
  ? NoArgs
  : RouteArgs<Key>;

type RouteDefinition<Key extends RouteKey, Result> = {
  query: (args: EndpointArgs<Key>) => ApiRequest;
  transformResponse: (data: unknown, meta: CallMeta | undefined) => Result;
};

/** `never` keeps a shared handler from widening the argument type of its endpoint. */
type LifecycleHandler<Result> = (
  args: never,
  lifecycle: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Result; meta?: CallMeta }> },
) => Promise<void>;

export type HomeArgs = { homeId: string };

type TagProvider = (result: unknown, error: unknown, args: HomeArgs) => Tag[];

/** Derives an endpoint's request, argument type and result type from the contract's `route`. */
export function defineRoute<Key extends RouteKey, Result = RouteResult<Key>>(
  route: Key,
  transform?: (data: RouteResult<Key>, concurrentMessages: RealtimeMessage[]) => Result,
): RouteDefinition<Key, NoInfer<Result>> {
  return {
    query: (args) => ({ route, args: args ?? {} }),
    transformResponse: (data, meta) =>
      transform
        ? transform(data as RouteResult<Key>, meta?.concurrentMessages ?? [])
        : (data as Result),
  };
}

/** Returns an `onQueryStarted` handler that dispatches an action once the call is accepted. */
export function dispatchOnAccepted<Args, Result>(
  createAction: (result: Result, args: Args, meta?: CallMeta) => UnknownAction,
): LifecycleHandler<Result> {
  return async (args, { dispatch, queryFulfilled }) => {
    // The endpoint's caller receives and reports the failure.
    const response = await queryFulfilled.catch(() => null);
    if (response) dispatch(createAction(response.data, args, response.meta));
  };
}

/** Patches the cache with a write's response, then replays the messages that may be newer. */
export function patchOnAccepted<Args, Result>(
  toMessages: (result: Result, args: Args) => RealtimeMessage[],
): LifecycleHandler<Result> {
  return dispatchOnAccepted<Args, Result>((result, args, meta) =>
    messagesReceived([...toMessages(result, args), ...(meta?.concurrentMessages ?? [])]),
  );
}

export function provideHomeTag(type: TagType): TagProvider {
  return (_result, _error, { homeId }) => [{ type, id: homeId }];
}

export function createInvalidation(homeId: string): RealtimeMessage {
  return { name: "home:invalidate", payload: { homeId } };
}
