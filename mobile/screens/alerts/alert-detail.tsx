import type { Alert } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertHero } from "@/components/alerts/alert-hero";
import { AlertNotes } from "@/components/alerts/alert-notes";
import { AlertStats } from "@/components/alerts/alert-stats";
import { DeliveryList } from "@/components/alerts/delivery-list";
import { CollapsedList } from "@/components/collapsed-list";
import { EventRow } from "@/components/events/event-row";
import { SectionLabel } from "@/design-system";
import type { SirenState } from "@/domain/alerts";
import { AlertLink } from "@/screens/alerts/alert-link";
import { useTimeFormat } from "@/screens/hooks/use-time";
import { useAppSelector } from "@/store/hooks";
import { selectUserId } from "@/store/slices/session-slice";

type AlertDetailProps = { alert: Alert; sirenState: SirenState; isOffline: boolean; nowMs: number };

/** Realtime messages grow an incident without limit; History holds the rest. */
const MAX_INCIDENT_ROW_COUNT = 20;

export function AlertDetail({
  alert,
  sirenState,
  isOffline,
  nowMs,
}: AlertDetailProps): ReactElement {
  const { t } = useTranslation();
  const viewer = {
    userId: useAppSelector(selectUserId),
    timeFormat: useTimeFormat(alert.timezone),
  };
  const incidentEvents = alert.incidentEvents.slice(0, MAX_INCIDENT_ROW_COUNT);
  return (
    <>
      <AlertHero alert={alert} sirenState={sirenState} nowMs={nowMs} {...viewer} />
      <AlertNotes alert={alert} nowMs={nowMs} {...viewer} />
      <AlertStats alert={alert} isOffline={isOffline} />
      <AlertLink alert={alert} />
      {incidentEvents.length > 1 && (
        <>
          <SectionLabel>{t("alert.incident")}</SectionLabel>
          <CollapsedList
            items={incidentEvents}
            renderItem={(event) => (
              <EventRow key={event.id} event={event} showsSeconds {...viewer} />
            )}
          />
        </>
      )}
      <DeliveryList deliveries={alert.deliveries} />
    </>
  );
}
