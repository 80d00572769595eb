import { useEffect, useMemo, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { TimeFormat } from "@/i18n/TimeFormat";
import { useAppSelector } from "@/store/hooks";
import { selectServerOffsetMs } from "@/store/slices/clock-slice";
import { selectDeviceTimezone } from "@/store/slices/preferences-slice";

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  // React Compiler would cache `Date.now()`, which would freeze every countdown.
  "use no memo";
  const offsetMs = useAppSelector(selectServerOffsetMs);
  // Android's timers stop during sleep, so a return to the foreground must also render.
  useAppSelector((state) => state.connection.isForeground);
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  // Read on each render, so that data that has just arrived is never ahead of the time.
  return Date.now() + offsetMs;
}

/** `timezone` is the home's. It defaults to the device's. */
export function useTimeFormat(timezone?: string): TimeFormat {
  const { t } = useTranslation();
  const deviceTimezone = useAppSelector(selectDeviceTimezone);
  return useMemo(
    () => new TimeFormat(t, timezone ?? deviceTimezone, deviceTimezone),
    [t, timezone, deviceTimezone],
  );
}
