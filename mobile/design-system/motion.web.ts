// Browsers run CSS transitions themselves, which keeps Reanimated out of the web bundle.
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

export { View as AnimatedView } from "react-native";

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  }, []);
  return isReduced;
}
