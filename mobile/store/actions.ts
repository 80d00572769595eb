import { createAction } from "@reduxjs/toolkit";
import type { RealtimeMessage } from "@/domain/ports/Realtime";

/** Changes on the server, in order: a burst from the socket, or the response of a write. */
export const messagesReceived = createAction<RealtimeMessage[]>("realtime/messagesReceived");
