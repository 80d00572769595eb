import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import type { HapticPattern, Haptics } from "@/domain/ports/Haptics";

const FEEDBACK_TYPES: Record<HapticPattern, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  play(pattern): void {
    notificationAsync(FEEDBACK_TYPES[pattern]).catch(console.warn);
  },
};
