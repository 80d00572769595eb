import type { Alert, RouteInput } from "@sillwatch/contract";
import { createHomeBroadcast } from "../../domain/broadcast";
import { RefusalError } from "../../domain/RefusalError";
import { type Review, saveReview } from "../../infrastructure/postgres/queries/alerts";
import type { EventRow } from "../../infrastructure/postgres/queries/events";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { localizeEvent } from "../history/localize-event";
import { updateHome } from "../homes/home-state";
import { getAlert, getEvent } from "./alerts";

/** An incident can have thousands of alarms, and the next alarm waits for the home's lock. */
const BATCH_EVENT_COUNT = 100;

/**
 * Reviews the alert and its incident's alarms so far. An event's first review is never replaced,
 * so a note that is left with no event to hold it is refused.
 */
export async function reviewAlert(
  context: ServiceContext,
  caller: HomeCaller,
  { alertId, note = null }: { alertId: string } & RouteInput<"POST /alerts/:alertId/review">,
): Promise<Alert> {
  const event = await getEvent(context.database, alertId);
  const review = { reviewedBy: caller.userId, reviewedAt: context.clock.now(), reviewNote: note };

  let reviewedCount = 0;
  let batchCount: number;
  do {
    batchCount = await reviewBatch(context, caller, event, review);
    reviewedCount += batchCount;
  } while (batchCount === BATCH_EVENT_COUNT);

  const alert = await getAlert(context, caller, { alertId });
  const isNoteUnsaved = note !== null && reviewedCount === 0 && alert.reviewNote !== note;
  if (isNoteUnsaved) throw new RefusalError("alreadyReviewed", "note");
  return alert;
}

/** Returns the number of events that it reviewed. */
function reviewBatch(
  context: ServiceContext,
  { homeId, language }: HomeCaller,
  event: EventRow,
  review: Review,
): Promise<number> {
  return updateHome(context, homeId, async (decision, transaction) => {
    const reviewedIds = await saveReview(transaction, event, review, BATCH_EVENT_COUNT);
    // Clients apply one event's review to its whole incident.
    const broadcastId = reviewedIds.includes(event.id) ? event.id : reviewedIds.at(-1);
    if (broadcastId) {
      const payload = localizeEvent(await getEvent(transaction, broadcastId), language);
      decision.broadcasts.push(createHomeBroadcast(homeId, { name: "event:update", payload }));
    }
    return reviewedIds.length;
  });
}
