import type { ReactElement } from "react";

/** Shows a sounding alarm or a running entry delay of any home, under the focused header. */
export function AlarmBar(): ReactElement | null {
  return null;
}
