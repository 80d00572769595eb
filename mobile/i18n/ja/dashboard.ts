import type { Translation } from "@/i18n/keys";

export const dashboard: Translation<"dashboard"> = {};
