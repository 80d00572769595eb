import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import type { HomeEvent } from "@sillwatch/contract";
import { applyEventUpdate } from "@/domain/events";
import { messagesReceived } from "@/store/actions";
import { homeRemoved } from "@/store/slices/removed-homes-slice";
import { sessionEnded } from "@/store/slices/session-slice";

export const MAX_LIVE_EVENTS_PER_HOME = 200;

const NO_EVENTS: HomeEvent[] = [];
const initialState: Record<string, HomeEvent[]> = {};

/**
 * Events from the socket, by home id, in order of arrival. They stay outside History's pages,
 * because RTK Query overwrites all pages when a page request finishes.
 */
export const liveEventsSlice = createSlice({
  name: "liveEvents",
  initialState,
  reducers: {
    liveEventsTrimmed(state, { payload: homeId }: PayloadAction<string>): void {
      state[homeId] = state[homeId]?.slice(-MAX_LIVE_EVENTS_PER_HOME / 2) ?? [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messagesReceived, (state, { payload: messages }) => {
        // Searching the draft would create a proxy for every recorded event.
        let eventsByHome = current(state);
        for (const { name, payload } of messages) {
          if (name !== "event:new" && name !== "event:update") continue;
          const events = recordEvent(eventsByHome[payload.homeId] ?? [], payload);
          eventsByHome = { ...eventsByHome, [payload.homeId]: events };
        }
        return eventsByHome;
      })
      .addCase(homeRemoved, (state, { payload: homeId }) => {
        delete state[homeId];
      })
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectLiveEvents: (state, homeId: string): HomeEvent[] => state[homeId] ?? NO_EVENTS,
  },
});

export const { liveEventsTrimmed } = liveEventsSlice.actions;
export const { selectLiveEvents } = liveEventsSlice.selectors;

function recordEvent(events: HomeEvent[], update: HomeEvent): HomeEvent[] {
  if (!events.some(({ id }) => id === update.id)) return [...events, update];
  return events.map((event) => (event.id === update.id ? applyEventUpdate(event, update) : event));
}
