import type { ReactElement } from "react";
import { Section } from "./controls";
import { GatewayCard } from "./gateway-card";
import { Outputs } from "./outputs";
import { Overview } from "./overview";
import { SensorCard } from "./sensor-card";
import { useSnapshot } from "./use-snapshot";

export function Workbench(): ReactElement {
  const { snapshot, error, runAction } = useSnapshot();

  return (
    <main>
      <header className="row spread">
        <h1>Sillwatch workbench</h1>
        <p className="mono muted">Stands in for the hardware, the weather, push and mail</p>
      </header>
      {error && (
        <p role="alert" className="card red">
          {error}
        </p>
      )}
      {snapshot && (
        <>
          <Overview snapshot={snapshot} runAction={runAction} />
          <div className="cards columns">
            <Section title="Gateways">
              {snapshot.gateways.map((gateway) => (
                <GatewayCard
                  key={gateway.credentials.serial}
                  gateway={gateway}
                  now={snapshot.now}
                  serverUrl={snapshot.serverUrl}
                  runAction={runAction}
                />
              ))}
            </Section>
            <Section title="Sensors">
              {snapshot.sensors.map((sensor) => (
                <SensorCard
                  key={sensor.serial}
                  sensor={sensor}
                  gateways={snapshot.gateways}
                  runAction={runAction}
                />
              ))}
            </Section>
            <Outputs snapshot={snapshot} />
          </div>
        </>
      )}
    </main>
  );
}
