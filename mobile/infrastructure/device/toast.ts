import { AccessibilityInfo, Platform } from "react-native";
import SimpleToast from "react-native-simple-toast";
import type { Toast } from "@/domain/ports/Toast";

export const toast: Toast = {
  show(message): void {
    SimpleToast.show(message, SimpleToast.LONG);
    // TalkBack reads a toast by itself; VoiceOver does not.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  },
};
