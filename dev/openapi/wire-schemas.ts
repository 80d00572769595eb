import { fileURLToPath } from "node:url";
import type { RouteKey } from "@sillwatch/contract";
import {
  createFormatter,
  createParser,
  createProgram,
  DEFAULT_CONFIG,
  type Definition,
  LiteralType,
  SchemaGenerator,
  type SubNodeParser,
  ts,
  UnionType,
} from "ts-json-schema-generator";

export type WireSchemas = {
  /** Every type that wire-types.ts reaches, by name. */
  components: Record<string, Definition>;
  /** A route that never has a response body has the schema `{ not: {} }`. */
  responses: Record<RouteKey, Definition>;
};

/** Converts the contract's TypeScript types to JSON Schema. */
export function generateWireSchemas(): WireSchemas {
  const config = {
    ...DEFAULT_CONFIG,
    path: fileURLToPath(new URL("wire-types.ts", import.meta.url)),
    tsconfig: fileURLToPath(new URL("../../server/tsconfig.json", import.meta.url)),
    skipTypeCheck: true,
    // A later server may add fields, which clients must ignore.
    additionalProperties: true,
  };
  const program = createProgram(config);
  const parser = createParser(program, config, (chain) => {
    chain.addNodeParser(createStringUnionParser(program.getTypeChecker()));
  });
  const generator = new SchemaGenerator(program, parser, createFormatter(config), config);
  const { definitions } = generator.createSchema("WireTypes");
  const json = JSON.stringify(definitions).replaceAll("#/definitions/", "#/components/schemas/");
  const { WireTypes: _, RouteResponses, ...components } = JSON.parse(json);
  return { components, responses: RouteResponses.properties };
}

/** Resolves `(typeof NAMES)[number]`, on which the default parser fails if NAMES has a spread. */
function createStringUnionParser(checker: ts.TypeChecker): SubNodeParser {
  function listStringLiterals(node: ts.Node): string[] {
    const type = checker.getTypeAtLocation(node);
    const members = type.isUnion() ? type.types : [];
    return members.every((member) => member.isStringLiteral())
      ? members.map(({ value }) => value).sort()
      : [];
  }
  return {
    supportsNode: (node) => ts.isIndexedAccessTypeNode(node) && listStringLiterals(node).length > 0,
    createType: (node) =>
      new UnionType(listStringLiterals(node).map((value) => new LiteralType(value))),
  };
}

export function createReference(typeName: string): Definition {
  return { $ref: `#/components/schemas/${typeName}` };
}

export function createJsonContent(schema: object): { content: object } {
  return { content: { "application/json": { schema } } };
}

export const REFUSAL_RESPONSE = {
  description: "A refusal. 429 and 503 carry Retry-After.",
  ...createJsonContent(createReference("Refusal")),
};
