import { en } from "@/i18n/en";
import { ja } from "@/i18n/ja";

export const DICTIONARIES = { en, ja };
