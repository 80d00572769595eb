import type { Translation } from "@/i18n/keys";

export const alert: Translation<"alert"> = {};
