import manifest from "../../package.json" with { type: "json" };
import { APP_ROUTES } from "../../server/api/routes";
import { buildAppOperation } from "./app-operation";
import { GATEWAY_PATHS } from "./gateway-paths";
import { generateWireSchemas } from "./wire-schemas";

const DESCRIPTION = [
  "Generated from contract/ by `npm run openapi`.",
  "Patterns and lengths apply after input is normalized: case, width and spacing may vary.",
  "A refusal's message follows Accept-Language.",
].join(" ");

export function buildOpenApiJson(): string {
  const { components, responses } = generateWireSchemas();
  const appPaths: Record<string, object> = {};
  for (const route of APP_ROUTES) {
    const [method = "", path = ""] = route.key.replace(/:(\w+)/g, "{$1}").split(" ");
    const operation = buildAppOperation(route, responses[route.key]);
    appPaths[path] = { ...appPaths[path], [method.toLowerCase()]: operation };
  }

  const document = {
    openapi: "3.1.0",
    info: { title: "Sillwatch API", version: manifest.version, description: DESCRIPTION },
    paths: { ...appPaths, ...GATEWAY_PATHS },
    components: {
      schemas: components,
      securitySchemes: {
        sessionToken: { type: "http", scheme: "bearer", description: "The token of a sign-in." },
        gatewaySecret: { type: "http", scheme: "bearer", description: "The gateway's own secret." },
      },
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
