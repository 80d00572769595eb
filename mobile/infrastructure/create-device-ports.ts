import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Ports } from "@/domain/ports/Ports";
import { createAxiosApi } from "@/infrastructure/api/axios-api";
import { appearance } from "@/infrastructure/device/appearance";
import { haptics } from "@/infrastructure/device/haptics";
import { locator } from "@/infrastructure/device/locator";
import { createNetwork } from "@/infrastructure/device/network";
import { secureStorage } from "@/infrastructure/device/secure-storage";
import { sharing } from "@/infrastructure/device/sharing";
import { createSystem } from "@/infrastructure/device/system";
import { toast } from "@/infrastructure/device/toast";
import { SocketConnection } from "@/infrastructure/realtime/SocketConnection";

export function createDevicePorts(serverUrl: string): Omit<Ports, "push"> {
  return {
    api: createAxiosApi(serverUrl),
    appearance,
    haptics,
    locator,
    network: createNetwork(serverUrl),
    realtime: { connect: (token, handlers) => new SocketConnection(serverUrl, token, handlers) },
    secureStorage,
    sharing,
    storage: AsyncStorage,
    system: createSystem(serverUrl),
    toast,
  };
}
