import { SECOND_MS } from "@sillwatch/contract";
import { type ReactElement, useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { Countdown } from "@/components/countdown";
import { Card, useAnnouncement } from "@/design-system";
import { useDashboard } from "@/screens/hooks/use-homes";
import { useServerNow } from "@/screens/hooks/use-time";

export type PairingPhase = "editing" | "waiting" | "timedOut";

type PairingWaitProps = { homeId: string; label: string; timeoutMs: number; onTimeout: () => void };

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Counts `timeoutMs` down from its mount, and polls the dashboard meanwhile. */
export function PairingWait({
  homeId,
  label,
  timeoutMs,
  onTimeout,
}: PairingWaitProps): ReactElement {
  const nowMs = useServerNow(SECOND_MS);
  const [deadlineMs] = useState(nowMs + timeoutMs);
  const hasTimedOut = nowMs >= deadlineMs;
  useDashboard(homeId, { pollingInterval: POLL_INTERVAL_MS });
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (hasTimedOut) onTimeout();
  }, [hasTimedOut, onTimeout]);

  return (
    <Card>
      <Countdown
        label={label}
        labelVariant="bodyBold"
        remainingMs={deadlineMs - nowMs}
        totalMs={timeoutMs}
      />
    </Card>
  );
}
