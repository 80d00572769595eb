import type { Sensor } from "@sillwatch/contract";
import { getSyncText } from "@/components/sensors/sensor-row-view";
import type { IconName, Tone } from "@/design-system";
import type { TextRef } from "@/i18n/keys";

type SensitivityView = { status: TextRef; tone: Tone; icon: IconName; caption: TextRef };

export function getSensitivityView(sensor: Sensor): SensitivityView {
  const { sensitivity: requested, appliedSensitivity: applied, commandError } = sensor;
  const syncText = getSyncText(sensor);
  if (syncText === null) {
    return {
      status: { key: "devices.sensitivity.level", values: { level: requested } },
      tone: "quiet",
      icon: "check",
      caption: { key: "devices.sensitivity.scale" },
    };
  }
  return {
    status: syncText,
    tone: commandError ? "red" : "amber",
    icon: commandError ? "alert-circle" : "sync",
    caption:
      applied === null || applied === requested
        ? { key: "devices.sensitivity.pendingSettings" }
        : { key: "devices.sensitivity.pendingLevel", values: { applied, requested } },
  };
}
