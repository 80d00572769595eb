import { Validator } from "@seriousme/openapi-schema-validator";
import { expect, test } from "vitest";
import { buildOpenApiJson } from "../../dev/openapi/build-document";
import document from "../../docs/openapi.json";

test("docs/openapi.json is what `npm run openapi` generates", () => {
  expect(document).toEqual(JSON.parse(buildOpenApiJson()));
});

test("docs/openapi.json is valid OpenAPI", async () => {
  expect(await new Validator().validate(structuredClone(document))).toEqual({ valid: true });
});
