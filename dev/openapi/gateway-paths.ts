import { LIMITS } from "@sillwatch/contract";
import { createJsonContent, createReference, REFUSAL_RESPONSE } from "./wire-schemas";

const MESSAGE = createReference("GatewayMessage");
const MESSAGE_BATCH = { type: "array", items: MESSAGE, maxItems: LIMITS.gatewayMessagesPerRequest };

export const GATEWAY_PATHS = {
  "/gateway/events": {
    post: {
      description: "200 means committed. Send again on 429 or 5xx, and drop the message on 400.",
      requestBody: { required: true, ...createJsonContent({ oneOf: [MESSAGE, MESSAGE_BATCH] }) },
      ...buildCommonFields("GatewayEventsResponse"),
    },
  },
  "/gateway/commands": {
    get: {
      description: "Returns each command until it is acknowledged, superseded or expired.",
      parameters: [
        {
          name: "wait",
          in: "query",
          description: "The seconds for which the request is held while no command waits.",
          schema: { type: "number", minimum: 0, maximum: LIMITS.commandWaitSeconds, default: 0 },
        },
      ],
      ...buildCommonFields("GatewayCommandsResponse"),
    },
  },
};

function buildCommonFields(responseTypeName: string): object {
  return {
    tags: ["Gateway link"],
    security: [{ gatewaySecret: [] }],
    responses: {
      200: { description: "OK", ...createJsonContent(createReference(responseTypeName)) },
      default: REFUSAL_RESPONSE,
    },
  };
}
