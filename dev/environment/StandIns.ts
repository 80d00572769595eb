import { OffsetClock } from "../stand-ins/clocks";
import { FixedWeatherSource } from "../stand-ins/FixedWeatherSource";
import { StandInGateway } from "../stand-ins/gateway/StandInGateway";
import type { SensorDevice } from "../stand-ins/gateway/sensor-device";
import type { Mailbox } from "../stand-ins/Mailbox";
import { RecordingPushSender } from "../stand-ins/RecordingPushSender";
import type { SavedState } from "./saved-state";

/** Everything around the dev server, restored from a SavedState. */
export class StandIns {
  readonly clock: OffsetClock;
  readonly weather: FixedWeatherSource;
  readonly push = new RecordingPushSender();
  readonly sensors: SensorDevice[];
  readonly gateways: StandInGateway[];

  constructor(
    saved: SavedState,
    readonly mailbox: Mailbox,
    serverUrl: string,
  ) {
    const clock = new OffsetClock(saved.clockOffsetMs);
    this.clock = clock;
    this.weather = new FixedWeatherSource(clock);
    this.weather.warnings = saved.warnings;
    this.sensors = saved.sensors;
    this.gateways = saved.gateways.map(
      (gateway) =>
        new StandInGateway({ ...gateway, serverUrl, clock, sensorDevices: saved.sensors }),
    );
  }

  toSavedState(): SavedState {
    return {
      clockOffsetMs: this.clock.offsetMs,
      gateways: this.gateways.map(({ credentials, state, isPluggedIn, isLinkUp }) => ({
        credentials,
        state,
        isPluggedIn,
        isLinkUp,
      })),
      sensors: this.sensors,
      warnings: this.weather.warnings,
    };
  }
}
