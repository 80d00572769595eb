import { CHANNELS, type Channel, type Language, type PushToken } from "@sillwatch/contract";
import { ALARM_TYPES, isTypeEnabled, type PreferenceOverrides } from "./preferences";

/** One member of one home, as of the time of sending. */
export type Recipient = PreferenceOverrides & {
  userId: string;
  language: Language;
  /** Null until the user has confirmed the address. */
  verifiedEmail: string | null;
  pushTokens: PushToken[];
};

/** Returns the channels on which an alarm would reach `recipient`. */
export function listReachableChannels(recipient: Recipient, hasPushSender: boolean): Channel[] {
  const hasAddress: Record<Channel, boolean> = {
    push: hasPushSender && recipient.pushTokens.length > 0,
    mail: recipient.verifiedEmail !== null,
  };
  return CHANNELS.filter(
    (channel) =>
      hasAddress[channel] && ALARM_TYPES.some((type) => isTypeEnabled(recipient, channel, type)),
  );
}
