// Browsers keep the focused field above their keyboard, so plain views suffice.
export { Fragment as KeyboardProvider } from "react";
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from "react-native";

export function useKeyboardHeight(): number {
  return 0;
}
