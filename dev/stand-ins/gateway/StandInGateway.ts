import { setTimeout as sleep } from "node:timers/promises";
import { type DetectionType, type GatewayType, LIMITS, SECOND_MS } from "@sillwatch/contract";
import type { Clock } from "@sillwatch/server";
import { Firmware } from "./Firmware";
import { createFirmwareState, type FirmwareState } from "./firmware-state";
import { GatewayLink, type LinkFailure } from "./GatewayLink";
import type { SensorDevice } from "./sensor-device";

const RETRY_INTERVAL_MS = SECOND_MS;
/** A claim between two polls does not end the second, so an unpaired gateway keeps them short. */
const UNPAIRED_WAIT_SECONDS = 1;

export type GatewayCredentials = {
  serial: string;
  type: GatewayType;
  pairingCode: string;
  secret: string;
};

export type StandInGatewayOptions = {
  serverUrl: string;
  credentials: GatewayCredentials;
  clock: Clock;
  /** The sensors in radio range. Several gateways can share one array. */
  sensorDevices?: SensorDevice[];
  state?: FirmwareState;
  isPluggedIn?: boolean;
  isLinkUp?: boolean;
};

export type FlushOutcome = "delivered" | LinkFailure;

/** The firmware and its HTTP link. Until `start`, it calls the server only when told to. */
export class StandInGateway {
  readonly credentials: GatewayCredentials;
  readonly sensorDevices: SensorDevice[];
  /** While false, messages collect in the backlog and no command arrives. */
  isLinkUp: boolean;
  /** Awaited between applying commands and acknowledging them, as a write to flash would be. */
  saveState: () => Promise<void> = async () => {};
  private hasPower: boolean;
  private readonly firmware: Firmware;
  private readonly link: GatewayLink;
  private lastExchange: Promise<unknown> = Promise.resolve();
  private background: { controller: AbortController; finished: Promise<unknown> } | null = null;

  constructor(options: StandInGatewayOptions) {
    const { serverUrl, credentials, clock, sensorDevices = [], state } = options;
    this.isLinkUp = options.isLinkUp ?? true;
    this.hasPower = options.isPluggedIn ?? true;
    this.credentials = credentials;
    this.sensorDevices = sensorDevices;
    this.link = new GatewayLink(serverUrl, credentials.secret);
    const initialState = state ?? createFirmwareState(credentials.serial);
    this.firmware = new Firmware(initialState, clock, sensorDevices);
  }

  get state(): Readonly<FirmwareState> {
    return this.firmware.getState();
  }

  get isArmed(): boolean {
    return this.state.arming !== null;
  }

  get isSirenSounding(): boolean {
    return this.state.sirenUntil !== null;
  }

  get isPluggedIn(): boolean {
    return this.hasPower;
  }

  /** Each change of power erases the volatile state and changes `bootId`. */
  setPluggedIn(isPluggedIn: boolean): void {
    if (isPluggedIn !== this.hasPower) this.firmware.reboot();
    this.hasPower = isPluggedIn;
  }

  /** Applies a physical event to `device` and sends what the firmware reports about it. */
  detect(device: SensorDevice, type: DetectionType, level?: number): Promise<FlushOutcome> {
    if (type === "open" || type === "close") device.isOpen = type === "open";
    this.firmware.detect(device, type, level);
    return this.flush();
  }

  checkIn(device: SensorDevice): Promise<FlushOutcome> {
    this.firmware.checkIn(device);
    return this.flush();
  }

  /** Sends the heartbeat and check-ins that are due, and the backlog. Fetches no commands. */
  flush(): Promise<FlushOutcome> {
    return this.runExclusively(() => this.sendMessages());
  }

  /** Flushes, then fetches, applies and acknowledges the waiting commands. */
  sync(): Promise<FlushOutcome> {
    return this.runExclusively(async () => {
      // A first heartbeat makes the server queue commands, so repeat until nothing is new.
      for (;;) {
        const outcome = await this.sendMessages();
        if (outcome !== "delivered") return outcome;
        const result = await this.link.getCommands(0);
        if (result.outcome !== "delivered") return result.outcome;
        if (!this.isConnected) return "unreachable";
        const { commands, pairingId } = result.body;
        const { appliedCommandIds, pairingId: knownPairingId } = this.state;
        const hasNewCommand = commands.some(({ id }) => !appliedCommandIds.includes(id));
        this.firmware.receiveCommands(result.body);
        if (!hasNewCommand && pairingId === knownPairingId) return this.sendMessages();
        await this.saveState();
      }
    });
  }

  /** Runs unattended in real time: holds a long poll, and sends or retries once a second. */
  start(): void {
    if (this.background) return;
    const controller = new AbortController();
    const loops = [this.runCommandLoop(controller.signal), this.runFlushLoop(controller.signal)];
    this.background = { controller, finished: Promise.all(loops) };
  }

  async stop(): Promise<void> {
    const { background } = this;
    this.background = null;
    background?.controller.abort();
    await background?.finished;
  }

  private get isConnected(): boolean {
    return this.hasPower && this.isLinkUp;
  }

  /** Exchanges never overlap, so an older response cannot undo a newer one. */
  private runExclusively(exchange: () => Promise<FlushOutcome>): Promise<FlushOutcome> {
    const outcome = this.lastExchange.then(exchange);
    this.lastExchange = outcome;
    return outcome;
  }

  private async sendMessages(): Promise<FlushOutcome> {
    this.firmware.queueDueCheckIns();
    while (this.isConnected) {
      const heartbeat = this.firmware.getDueHeartbeat();
      const batch = this.state.backlog.slice(0, LIMITS.gatewayMessagesPerRequest);
      if (!heartbeat && batch.length === 0) return "delivered";

      const result = await this.link.postMessages(heartbeat ? [heartbeat] : batch);
      if (result.outcome === "unreachable") return result.outcome;
      if (heartbeat) this.firmware.confirmHeartbeat(heartbeat);
      else this.firmware.removeFromBacklog(batch);
      if (result.outcome === "delivered") this.firmware.receiveEventsResponse(result.body);
    }
    return "unreachable";
  }

  private async runCommandLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const isHealthy = (await this.sync()) === "delivered" && (await this.holdPoll(signal));
      if (!isHealthy) await waitForRetry(signal);
    }
  }

  /** Returns whether the server answered. `sync` then reads the commands in order. */
  private async holdPoll(signal: AbortSignal): Promise<boolean> {
    const waitSeconds = this.state.pairingId ? LIMITS.commandWaitSeconds : UNPAIRED_WAIT_SECONDS;
    const { outcome } = await this.link.getCommands(waitSeconds, signal);
    return outcome === "delivered";
  }

  private async runFlushLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await this.flush();
      await waitForRetry(signal);
    }
  }
}

/** Resolves early when `signal` aborts. */
function waitForRetry(signal: AbortSignal): Promise<void> {
  return sleep(RETRY_INTERVAL_MS, undefined, { signal }).catch(() => {});
}
