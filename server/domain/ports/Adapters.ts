import type { PushService, PushToken } from "@sillwatch/contract";
import type { WeatherSource } from "./WeatherSource";

export type PushSender = Pick<PushService, "send">;

export type Adapters = { push?: PushSender; weather?: WeatherSource };

/** What the server offers to the operator's adapters. */
export interface AdapterHost {
  pushTokensOf(userIds: string[]): Promise<PushToken[]>;
  /** Deletes a token that the push network reported as invalid. */
  forgetPushToken(token: string): Promise<void>;
}

export type AdapterFactory = (host: AdapterHost) => Adapters | Promise<Adapters>;
