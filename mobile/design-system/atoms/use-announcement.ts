import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` on phones, where mounting a view with `role="alert"` announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    // Without `queue`, VoiceOver cuts an alarm short when another message follows it.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
