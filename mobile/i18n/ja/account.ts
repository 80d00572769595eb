import type { Translation } from "@/i18n/keys";

export const account: Translation<"account"> = {};
