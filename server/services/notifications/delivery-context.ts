import type { Mailer } from "../../infrastructure/mail/Mailer";
import type { ServiceContext } from "../context";
import type { DeliveryMetrics } from "./delivery-metrics";
import type { PushDispatcher } from "./PushDispatcher";
import type { SentDeliveryCache } from "./SentDeliveryCache";

/** What every job is given. `pool` and `database` are the workers' own connections. */
export type DeliveryContext = ServiceContext & {
  /** Aborts when the workers are closing. */
  abortSignal: AbortSignal;
  mailer: Mailer;
  pushDispatcher: PushDispatcher;
  sentDeliveries: SentDeliveryCache;
  deliveryMetrics: DeliveryMetrics;
};
