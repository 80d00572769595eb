import { writeFileSync } from "node:fs";
import { buildOpenApiJson } from "./build-document";

writeFileSync(new URL("../../docs/openapi.json", import.meta.url), buildOpenApiJson());
