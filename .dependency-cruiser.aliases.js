import { fileURLToPath } from "node:url";

// dependency-cruiser resolves a tsconfig's `paths` against the working directory, not against mobile/.
export default { resolve: { alias: { "@": fileURLToPath(new URL("mobile", import.meta.url)) } } };
