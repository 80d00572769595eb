import type { Alert } from "@sillwatch/contract";
import { type ReactElement, useDeferredValue } from "react";
import { AlertHero } from "@/components/alerts/alert-hero";
import { AlertNotes } from "@/components/alerts/alert-notes";
import { AlertStats } from "@/components/alerts/alert-stats";
import { DeliveryList } from "@/components/alerts/delivery-list";
import { IncidentList } from "@/components/alerts/incident-list";
import type { SirenState } from "@/domain/alerts";
import { AlertLink } from "@/screens/alerts/alert-link";
import { useTimeFormat } from "@/screens/hooks/use-time";
import { useAppSelector } from "@/store/hooks";
import { selectUserId } from "@/store/slices/session-slice";

type AlertDetailProps = { alert: Alert; sirenState: SirenState; isOffline: boolean; nowMs: number };

export function AlertDetail({
  alert,
  sirenState,
  isOffline,
  nowMs,
}: AlertDetailProps): ReactElement {
  const viewer = {
    userId: useAppSelector(selectUserId),
    timeFormat: useTimeFormat(alert.timezone),
  };
  // New rows render in the background, where they do not delay a tap on Silence alarm.
  const incidentEvents = useDeferredValue(alert.incidentEvents);
  return (
    <>
      <AlertHero alert={alert} sirenState={sirenState} nowMs={nowMs} {...viewer} />
      <AlertNotes alert={alert} nowMs={nowMs} {...viewer} />
      <AlertStats alert={alert} isOffline={isOffline} />
      <AlertLink alert={alert} />
      <IncidentList events={incidentEvents} {...viewer} />
      <DeliveryList deliveries={alert.deliveries} />
    </>
  );
}
