// Browsers run CSS transitions themselves, which keeps Reanimated out of the web bundle.
export { View as AnimatedView } from "react-native";

/** It reads synchronously: a Modal whose fade is cancelled after mounting never becomes a dialog. */
export function useReducedMotion(): boolean {
  return window.matchMedia("(prefers-reduced-motion: reduce)").matches;
}
