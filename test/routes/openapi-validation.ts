import { Ajv2020 } from "ajv/dist/2020";
import { expect } from "vitest";
import type { ApiResponse } from "../../dev/ApiClient";
import document from "../../docs/openapi.json";

const ajv = new Ajv2020({ strict: false, validateFormats: false });

/** The committed document's operations, by route key. */
const operations = new Map(
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ":$1")}`,
      operation,
    ]),
  ),
);

export function listDocumentedAppRoutes(): string[] {
  return [...operations].filter(([, { tags }]) => tags.includes("App")).map(([key]) => key);
}

export function expectDocumentedResponse(key: string, response: ApiResponse<unknown>): void {
  const { responses } = operations.get(key);
  const documented = responses[response.status < 400 ? response.status : "default"];
  expect(documented, `status ${response.status} of ${key}`).toBeDefined();
  if (!documented.content) {
    expect(response.body).toBeUndefined();
    return;
  }
  const [mediaType] = String(response.headers.get("content-type")).split(";");
  const { schema } = documented.content[mediaType];
  ajv.validate({ ...schema, components: document.components }, response.body);
  expect(ajv.errors).toBeNull();
}
