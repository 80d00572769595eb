import type { Translation } from "@/i18n/keys";

export const weather: Translation<"weather"> = {};
