import type { Translation } from "@/i18n/keys";

export const members: Translation<"members"> = {};
