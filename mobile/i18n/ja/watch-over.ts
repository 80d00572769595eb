import type { Translation } from "@/i18n/keys";

export const watchOver: Translation<"watchOver"> = {};
