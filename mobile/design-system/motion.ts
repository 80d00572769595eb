import Animated from "react-native-reanimated";

export { useReducedMotion } from "react-native-reanimated";

/** Runs the transition in its style when a value changes, and never on first paint. */
export const AnimatedView = Animated.View;
