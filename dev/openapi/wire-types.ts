import type {
  GatewayCommandsResponse,
  GatewayEventsResponse,
  GatewayMessage,
  Refusal,
  RouteResponses,
} from "@sillwatch/contract";

/** The root from which the schemas of the OpenAPI document are generated. */
export type WireTypes = [
  RouteResponses,
  Refusal,
  GatewayMessage,
  GatewayEventsResponse,
  GatewayCommandsResponse,
];
