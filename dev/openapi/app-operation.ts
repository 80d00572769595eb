import { NEXT_CURSOR_HEADER, ROUTE_SCHEMAS, type RouteKey } from "@sillwatch/contract";
import { convertSchema } from "@sodaru/yup-to-json-schema";
import type { Definition } from "ts-json-schema-generator";
import type { Schema } from "yup";
import type { AccessRule, Route } from "../../server/api/route";
import { createJsonContent, REFUSAL_RESPONSE } from "./wire-schemas";

const INPUT_SCHEMAS: Partial<Record<RouteKey, Schema>> = ROUTE_SCHEMAS;

const ACCESS_DESCRIPTIONS: Record<AccessRule, string> = {
  public: "Needs no token.",
  user: "For any signed-in user.",
  member: "For the home's owner and members. Other users get 404.",
  owner: "For the home's owner. Members get 403, and other users 404.",
};

/** The routes whose empty response is 202 instead of 204. */
const MAILING_ROUTES: RouteKey[] = ["POST /auth/magic", "POST /auth/verify/resend"];

const RESPONSE_HEADERS: Partial<Record<RouteKey, object>> = {
  "GET /homes/:homeId/events.csv": {
    [NEXT_CURSOR_HEADER]: {
      description: "The `cursor` of the next part, if rows remain.",
      schema: { type: "string" },
    },
  },
};

export function buildAppOperation({ key, access }: Route, response: Definition): object {
  const schema = INPUT_SCHEMAS[key];
  const input = schema && convertSchema(schema.default(undefined));
  const isQuery = key.startsWith("GET ");
  return {
    tags: ["App"],
    description: ACCESS_DESCRIPTIONS[access],
    security: access === "public" ? [] : [{ sessionToken: [] }],
    parameters: [
      ...buildPathParameters(key),
      ...(input && isQuery ? buildQueryParameters(input) : []),
    ],
    requestBody:
      input && !isQuery
        ? { required: input.required !== undefined, ...createJsonContent(input) }
        : undefined,
    responses: buildResponses(key, response),
  };
}

function buildPathParameters(key: RouteKey): object[] {
  const schema = { type: "string", format: "uuid" };
  return [...key.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema,
  }));
}

function buildQueryParameters({ properties = {}, required = [] }: Definition): object[] {
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: "query",
    required: required.includes(name),
    schema,
  }));
}

function buildResponses(key: RouteKey, schema: Definition): object {
  const responses: Record<string, object> = { default: REFUSAL_RESPONSE };
  const hasBody = schema.not === undefined;
  if (hasBody) {
    const body = key.endsWith(".csv")
      ? { content: { "text/csv": { schema } } }
      : createJsonContent(schema);
    responses[200] = { description: "OK", headers: RESPONSE_HEADERS[key], ...body };
  }
  if (MAILING_ROUTES.includes(key)) responses[202] = { description: "The mail is queued." };
  else if (!hasBody) responses[204] = { description: "Done." };
  return responses;
}
