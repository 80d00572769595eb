import { LOW_BATTERY_BELOW_PCT } from "@sillwatch/contract";
import type { ReactElement } from "react";
import type { PairedSensor } from "../../stand-ins/gateway/firmware-state";
import type { GatewayView, SensorAction, SensorView } from "../protocol";
import { Button, Switch } from "./controls";
import { formatCode } from "./format";
import type { RunAction } from "./use-snapshot";

type SensorCardProps = { sensor: SensorView; gateways: GatewayView[]; runAction: RunAction };

export function SensorCard({ sensor, gateways, runAction }: SensorCardProps): ReactElement {
  const { serial, name, isOpen, isInRange, batteryPct } = sensor;
  const settings = gateways.map(({ state }) => state.pairedSensors[serial]).find(Boolean);
  const isBatteryLow = batteryPct < LOW_BATTERY_BELOW_PCT;
  const bindAction = (action: SensorAction) => () => runAction(`sensors/${serial}/${action}`);

  return (
    <article className={isInRange ? "card" : "card striped"} aria-label={name ?? serial}>
      <div>
        <div className="row spread">
          <h3>{name ?? "Spare"}</h3>
          <span className="code">{formatCode(serial, 4)}</span>
        </div>
        <p className="mono muted">
          {isOpen ? "Open" : "Closed"} · {batteryPct}% · {describeSettings(settings)}
        </p>
      </div>
      {name && (
        <div className="row">
          <Button label="Strike" isPrimary onClick={bindAction("strike")} />
          <Button
            label={isOpen ? "Close" : "Open"}
            onClick={bindAction(isOpen ? "close" : "open")}
          />
          <Button label="Weak shake" onClick={bindAction("shakeWeakly")} />
          <Button label="Strong shake" onClick={bindAction("shakeStrongly")} />
        </div>
      )}
      <div className="row spread">
        <Switch
          label="In range"
          isOn={isInRange}
          onToggle={bindAction(isInRange ? "moveOutOfRange" : "moveIntoRange")}
        />
        <Button
          label={isBatteryLow ? "Replace battery" : "Drain battery"}
          onClick={bindAction(isBatteryLow ? "replaceBattery" : "drainBattery")}
        />
      </div>
    </article>
  );
}

function describeSettings(settings: PairedSensor | undefined): string {
  if (!settings) return "not paired";
  const sensitivity = `sensitivity ${settings.sensitivity}`;
  if (settings.watchOver) return `${sensitivity} · watch-over`;
  return settings.entryDoor ? `${sensitivity} · entry door` : sensitivity;
}
