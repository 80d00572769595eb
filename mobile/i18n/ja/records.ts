import type { Translation } from "@/i18n/keys";

export const records: Translation<"records"> = {};
