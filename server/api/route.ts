import type {
  Language,
  Role,
  RouteInput,
  RouteKey,
  RouteParams,
  RouteResponses,
} from "@sillwatch/contract";
import type { FastifyReply } from "fastify";
import type { Caller, HomeCaller } from "../services/access";
import type { ServiceContext } from "../services/context";

/** `member` and `owner` apply to the home that the route's `homeId`, `sensorId` or `alertId` names. */
export type AccessRule = "public" | "user" | Role;

type CallerByRule = {
  public: { language: Language };
  user: Caller;
  member: HomeCaller;
  owner: HomeCaller;
};

/** The route's validated body or query, merged with its path parameters. */
type HandlerInput<Key extends RouteKey> = RouteParams<Key> &
  (RouteInput<Key> extends undefined ? unknown : RouteInput<Key>);

type HandlerResult<Key extends RouteKey> = [RouteResponses[Key]] extends [undefined]
  ? Promise<void>
  : Promise<RouteResponses[Key]>;

type Handler<Key extends RouteKey, Rule extends AccessRule> = (
  context: ServiceContext,
  caller: CallerByRule[Rule],
  input: HandlerInput<Key>,
  reply: FastifyReply,
) => HandlerResult<Key>;

export type Route = {
  key: RouteKey;
  access: AccessRule;
  handle(
    context: ServiceContext,
    caller: CallerByRule[AccessRule],
    input: object,
    reply: FastifyReply,
  ): Promise<unknown>;
};

/** Binds a route of the contract to its access rule and use case. An empty result answers 204. */
export function defineRoute<Key extends RouteKey, Rule extends AccessRule>(
  key: Key,
  access: Rule,
  handle: Handler<NoInfer<Key>, NoInfer<Rule>>,
): Route {
  return { key, access, handle: handle as Route["handle"] };
}
