import { MINUTE_MS } from "@sillwatch/contract";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/design-system";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";

type StaleBarProps = { isOffline: boolean; updatedAtMs: number; timezone?: string };

/** A quick refetch shows only the header's spinner, so that buttons do not move under a thumb. */
const UPDATING_DELAY_MS = 1_500;

export function StaleBar({ isOffline, updatedAtMs, timezone }: StaleBarProps): ReactElement | null {
  const { t } = useTranslation();
  const time = useTimeFormat(timezone).formatDateTime(updatedAtMs, useServerNow(MINUTE_MS));
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), UPDATING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOffline && !isSlow) return null;
  return (
    <Banner
      announce={isOffline}
      tone={isOffline ? "amber" : "quiet"}
      icon={isOffline ? "cloud-off-outline" : "sync"}
      message={t(`common.connection.${isOffline ? "offline" : "updating"}`, { time })}
    />
  );
}
