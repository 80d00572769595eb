import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createRoot } from "@/app/create-root";
import { createDevicePorts } from "@/infrastructure/create-device-ports";
import { getServerUrl } from "@/infrastructure/server-url";
import { PushOverlay } from "./push-receiver/push-overlay";
import { StandInPushReceiver } from "./push-receiver/StandInPushReceiver";
import { addStandInSettings } from "./push-receiver/stand-in-settings";
import { takeTappedPush } from "./push-receiver/tapped-push";

const serverUrl = getServerUrl();
const receiver = new StandInPushReceiver(serverUrl, takeTappedPush());
const devicePorts = createDevicePorts(serverUrl);
const system = addStandInSettings(devicePorts.system, receiver);

registerRootComponent(
  createRoot({
    ports: { ...devicePorts, system, push: receiver },
    Overlay: () => createElement(PushOverlay, { receiver }),
  }),
);
