import type { ReactElement } from "react";
import type { GatewayAction, GatewayView } from "../protocol";
import { Switch } from "./controls";
import { formatCode } from "./format";
import { getGatewayStatus } from "./gateway-status";
import type { RunAction } from "./use-snapshot";

type GatewayCardProps = {
  gateway: GatewayView;
  now: number;
  serverUrl: string;
  runAction: RunAction;
};

export function GatewayCard({
  gateway,
  now,
  serverUrl,
  runAction,
}: GatewayCardProps): ReactElement {
  const { credentials, state, homeName, isPluggedIn, isLinkUp } = gateway;
  const status = getGatewayStatus(gateway, now);
  const bindAction = (action: GatewayAction) => () =>
    runAction(`gateways/${credentials.serial}/${action}`);

  return (
    <article className={`card ${status.className}`} aria-label={credentials.serial}>
      <div>
        <h3 className="label">
          {homeName ?? "Spare"} · {credentials.type === "wifi" ? "Wi-Fi" : "SIM"}
        </h3>
        <p className="figure">{status.text}</p>
      </div>
      <dl className="printed-label">
        <dt>Serial</dt>
        <dd>{formatCode(credentials.serial, 4)}</dd>
        <dt>Pairing code</dt>
        <dd>{formatCode(credentials.pairingCode, 3)}</dd>
      </dl>
      <div className="row">
        <Switch
          label="Plugged in"
          isOn={isPluggedIn}
          onToggle={bindAction(isPluggedIn ? "unplug" : "plugIn")}
        />
        <Switch
          label="Link"
          isOn={isLinkUp}
          onToggle={bindAction(isLinkUp ? "cutLink" : "connectLink")}
        />
        {!isLinkUp && <span className="mono">{state.backlog.length} in backlog</span>}
      </div>
      {homeName && (
        <details>
          <summary>Post as this gateway with curl</summary>
          <pre>{buildCurlCommand(gateway, serverUrl)}</pre>
        </details>
      )}
    </article>
  );
}

function buildCurlCommand({ credentials, state }: GatewayView, serverUrl: string): string {
  const message = {
    serial: credentials.serial,
    sensor: Object.entries(state.pairedSensors).find(([, sensor]) => !sensor.watchOver)?.[0],
    type: "impact",
    level: 4,
    battery: 82,
    rssi: -61,
    // A time from before the pairing counts as now, and a new id keeps it from being a repeat.
    ts: "2025-03-02T01:14:09Z",
    id: "curl-'$(date +%s)'",
  };
  return [
    `curl ${serverUrl}/gateway/events`,
    `-H 'Authorization: Bearer ${credentials.secret}'`,
    "-H 'Content-Type: application/json'",
    `-d '${JSON.stringify(message)}'`,
  ].join(" \\\n");
}
