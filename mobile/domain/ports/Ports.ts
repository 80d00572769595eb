import type { Api } from "@/domain/ports/Api";
import type { Appearance } from "@/domain/ports/Appearance";
import type { Haptics } from "@/domain/ports/Haptics";
import type { Locator } from "@/domain/ports/Locator";
import type { Network } from "@/domain/ports/Network";
import type { PushReceiver } from "@/domain/ports/PushReceiver";
import type { Realtime } from "@/domain/ports/Realtime";
import type { Sharing } from "@/domain/ports/Sharing";
import type { EnumerableStorage, KeyValueStorage } from "@/domain/ports/Storage";
import type { System } from "@/domain/ports/System";
import type { Toast } from "@/domain/ports/Toast";

export type Ports = {
  api: Api;
  appearance: Appearance;
  haptics: Haptics;
  locator: Locator;
  network: Network;
  push: PushReceiver;
  realtime: Realtime;
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  storage: EnumerableStorage;
  system: System;
  toast: Toast;
};
