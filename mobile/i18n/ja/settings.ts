import type { Translation } from "@/i18n/keys";

export const settings: Translation<"settings"> = {};
