import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` on phones, where mounting a view with `role="alert"` announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
