import { fileURLToPath } from "node:url";

export function getImagePath(fileName: string): string {
  return fileURLToPath(new URL(`../../docs/images/${fileName}`, import.meta.url));
}
