import type { HomeEvent } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CollapsedList } from "@/components/collapsed-list";
import { EventRow } from "@/components/events/event-row";
import { SectionLabel } from "@/design-system";
import type { TimeFormat } from "@/i18n/TimeFormat";

type IncidentListProps = {
  events: HomeEvent[];
  /** The signed-in user's id. */
  userId: string | undefined;
  timeFormat: TimeFormat;
};

/** Realtime messages grow an incident without limit; History holds the rest. */
const MAX_ROW_COUNT = 20;

export function IncidentList({ events, ...viewer }: IncidentListProps): ReactElement | null {
  const { t } = useTranslation();
  if (events.length <= 1) return null;
  return (
    <>
      <SectionLabel>{t("alert.incident")}</SectionLabel>
      <CollapsedList
        items={events.slice(0, MAX_ROW_COUNT)}
        renderItem={(event) => <EventRow key={event.id} event={event} showsSeconds {...viewer} />}
      />
    </>
  );
}
