import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };

await build({
  absWorkingDir: fileURLToPath(new URL("..", import.meta.url)),
  entryPoints: {
    main: "main.ts",
    "place-search-main": "infrastructure/places/place-search-main.ts",
  },
  outdir: process.argv[2] ?? "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  sourcesContent: false,
  // The workspaces are TypeScript, so they are bundled. Node loads every other package itself.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@sillwatch/")),
  logLevel: "info",
});
