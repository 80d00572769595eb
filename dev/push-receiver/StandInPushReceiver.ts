import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PushPayload, PushPlatform, PushTarget } from "@sillwatch/contract";
import { Platform } from "react-native";
import { io, type Socket } from "socket.io-client";
import type { DevicePushToken, PushPermission, PushReceiver } from "@/domain/ports/PushReceiver";
import {
  PUSH_RELAY_PATH,
  PUSH_STORAGE_KEYS,
  type PushRelayEvents,
} from "../stand-ins/push-protocol";

/** What the operating system would show above the app. */
export type OverlayState = {
  banner: PushPayload | null;
  answerPrompt: ((permission: PushPermission) => void) | null;
};

/** Plays the operating system's part in a push: the permission, the token, the banner and the tap. */
export class StandInPushReceiver implements PushReceiver {
  private overlayState: OverlayState = { banner: null, answerPrompt: null };
  private connection: Promise<{ token: string; socket: Socket<PushRelayEvents> }> | null = null;
  private readonly overlayListeners = new Set<() => void>();
  private readonly openListeners = new Set<(target: PushTarget) => void>();

  constructor(
    private readonly serverUrl: string,
    private launchTarget: PushTarget | null,
  ) {}

  async getPermission(): Promise<PushPermission> {
    const permission = await AsyncStorage.getItem(PUSH_STORAGE_KEYS.permission);
    return (permission as PushPermission | null) ?? "undetermined";
  }

  /** Prompts once; afterwards it returns the stored answer. */
  async requestPermission(): Promise<PushPermission> {
    const stored = await this.getPermission();
    return stored === "undetermined" ? this.promptForPermission() : stored;
  }

  async promptForPermission(): Promise<PushPermission> {
    const answer = await new Promise<PushPermission>((answerPrompt) =>
      this.updateOverlay({ answerPrompt }),
    );
    await AsyncStorage.setItem(PUSH_STORAGE_KEYS.permission, answer);
    this.updateOverlay({ answerPrompt: null });
    return answer;
  }

  async getToken(): Promise<DevicePushToken> {
    this.connection ??= this.connectToRelay();
    const { token } = await this.connection;
    return { token, platform: Platform.OS as PushPlatform };
  }

  /** The token changes only through `revokeToken`, so there is nothing to report. */
  onTokenChange(): () => void {
    return () => {};
  }

  async revokeToken(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await AsyncStorage.removeItem(PUSH_STORAGE_KEYS.token);
    (await connection)?.socket.close();
  }

  async dismissDelivered(homeId?: string): Promise<void> {
    if (!homeId || this.overlayState.banner?.homeId === homeId)
      this.updateOverlay({ banner: null });
  }

  onOpen(listener: (target: PushTarget) => void): () => void {
    const target = this.launchTarget;
    this.launchTarget = null;
    this.openListeners.add(listener);
    if (target) listener(target);
    return () => this.openListeners.delete(listener);
  }

  openPush({ eventId, homeId, type }: PushTarget): void {
    this.updateOverlay({ banner: null });
    for (const listener of this.openListeners) listener({ eventId, homeId, type });
  }

  getOverlayState = (): OverlayState => this.overlayState;

  subscribeToOverlay = (listener: () => void): (() => void) => {
    this.overlayListeners.add(listener);
    return () => this.overlayListeners.delete(listener);
  };

  private async connectToRelay(): Promise<{ token: string; socket: Socket<PushRelayEvents> }> {
    const storedToken = await AsyncStorage.getItem(PUSH_STORAGE_KEYS.token);
    const token = storedToken ?? `stand-in-${Math.random().toString(36).slice(2)}`;
    await AsyncStorage.setItem(PUSH_STORAGE_KEYS.token, token);
    const socket: Socket<PushRelayEvents> = io(this.serverUrl, {
      path: PUSH_RELAY_PATH,
      auth: { token },
      transports: ["websocket"],
      forceNew: true,
    });
    socket.on("push", async (banner) => {
      if ((await this.getPermission()) === "granted") this.updateOverlay({ banner });
    });
    return { token, socket };
  }

  private updateOverlay(changes: Partial<OverlayState>): void {
    this.overlayState = { ...this.overlayState, ...changes };
    for (const listener of this.overlayListeners) listener();
  }
}
