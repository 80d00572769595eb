import type { Mailer } from "../../infrastructure/mail/Mailer";
import type { RecipientReader } from "../../infrastructure/postgres/queries/recipients";
import type { BaseContext } from "../context";
import type { DeliveryMetrics } from "./delivery-metrics";
import type { PushDispatcher } from "./PushDispatcher";
import type { SentDeliveryCache } from "./SentDeliveryCache";

/** `pool` and `database` are connections that no app call uses. */
export type DeliveryContext = BaseContext & {
  recipientReader: RecipientReader;
  pushDispatcher: PushDispatcher;
  sentDeliveries: SentDeliveryCache;
  deliveryMetrics: DeliveryMetrics;
};

/** `abortSignal` aborts when the workers are closing. */
export type MailContext = DeliveryContext & { mailer: Mailer; abortSignal: AbortSignal };
