import type { Translation } from "@/i18n/keys";

export const history: Translation<"history"> = {};
