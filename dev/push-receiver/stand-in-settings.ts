import type { System } from "@/domain/ports/System";
import type { StandInPushReceiver } from "./StandInPushReceiver";

/** Makes "system settings" the stand-in's permission prompt, which the real settings cannot change. */
export function addStandInSettings(system: System, receiver: StandInPushReceiver): System {
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  return {
    ...system,
    async openSettings() {
      await receiver.promptForPermission();
      for (const listener of foregroundListeners) listener(true);
    },
    onForegroundChange(listener) {
      const unsubscribe = system.onForegroundChange(listener);
      foregroundListeners.add(listener);
      return () => {
        unsubscribe();
        foregroundListeners.delete(listener);
      };
    },
  };
}
