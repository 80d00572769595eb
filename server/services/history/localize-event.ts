import type { HomeEvent, Language } from "@sillwatch/contract";
import { toHomeEvent } from "../../domain/views/event-view";
import { getUserName } from "../../i18n/former-member";
import type { EventRow } from "../../infrastructure/postgres/queries/events";

export function localizeEvent(row: EventRow, language: Language): HomeEvent {
  return toHomeEvent({
    ...row,
    userName: getUserName(row.userId, row.userName, language),
    reviewedByName: getUserName(row.reviewedBy, row.reviewedByName, language),
  });
}
