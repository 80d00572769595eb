import type { ReactElement } from "react";
import { Image } from "react-native";
import logoImage from "@/assets/images/logo.png";

/** Decorative: show the app's name beside it as text. */
export function Logo({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Image aria-hidden source={logoImage} fadeDuration={0} style={{ width: size, height: size }} />
  );
}
