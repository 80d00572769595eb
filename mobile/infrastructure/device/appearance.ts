import { Appearance as NativeAppearance } from "react-native";
import type { Appearance } from "@/domain/ports/Appearance";

export const appearance: Appearance = {
  apply(theme): void {
    NativeAppearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  },
};
