import type { Sensor } from "@sillwatch/contract";
import type { IconName, SurfaceProps } from "@/design-system";

type BatteryView = {
  icon: IconName;
  figure: { value: string | number; unit?: string };
  level: SurfaceProps["level"];
};

/** A missing reading is shown as a dash, never as 0%. */
export function getBatteryView({ batteryPct, status }: Sensor): BatteryView {
  if (batteryPct === null) {
    return { icon: "battery-unknown", figure: { value: "–" }, level: undefined };
  }
  const isLow = status === "lowBattery";
  return {
    icon: isLow ? "battery-alert" : "battery",
    figure: { value: batteryPct, unit: "%" },
    level: { fraction: batteryPct / 100, tone: isLow ? "amber" : "quiet" },
  };
}
