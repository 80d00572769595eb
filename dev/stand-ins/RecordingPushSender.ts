import { EventEmitter } from "node:events";
import type { PushPayload, PushService } from "@sillwatch/contract";
import type { AdapterHost } from "@sillwatch/server";

export type SentPush = { userIds: string[]; tokens: string[]; payload: PushPayload };

/** `throw` rejects each send; `hang` never settles it. Neither is recorded as sent. */
export type PushFault = "throw" | "hang";

/** Records each push and emits `sent` with the device tokens that it is addressed to. */
export class RecordingPushSender extends EventEmitter<{ sent: [SentPush] }> {
  readonly sent: SentPush[] = [];
  attemptCount = 0;
  fault: PushFault | null = null;

  /** Returns the adapter for one server. Several servers can share one record. */
  createAdapter(host: AdapterHost): Pick<PushService, "send"> {
    return { send: (userIds, payload) => this.send(host, userIds, payload) };
  }

  getPayloadsFor(userId: string): PushPayload[] {
    return this.sent.filter((push) => push.userIds.includes(userId)).map((push) => push.payload);
  }

  private async send(host: AdapterHost, userIds: string[], payload: PushPayload): Promise<void> {
    this.attemptCount += 1;
    if (this.fault === "throw") throw new Error('RecordingPushSender.fault is "throw"');
    if (this.fault === "hang") return new Promise(() => {});

    const devices = await host.pushTokensOf(userIds);
    const push = { userIds, tokens: devices.map((device) => device.token), payload };
    this.sent.push(push);
    this.emit("sent", push);
  }
}
