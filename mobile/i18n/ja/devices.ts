import type { Translation } from "@/i18n/keys";

export const devices: Translation<"devices"> = {};
