import { registerRootComponent } from "expo";
import { createRoot } from "@/app/create-root";
import { createDevicePorts } from "@/infrastructure/create-device-ports";
import { createPushReceiver } from "@/infrastructure/push/push-receiver";
import { getServerUrl } from "@/infrastructure/server-url";

const devicePorts = createDevicePorts(getServerUrl());
const push = createPushReceiver(devicePorts.system.getLocale().language);

registerRootComponent(createRoot({ ports: { ...devicePorts, push } }));
