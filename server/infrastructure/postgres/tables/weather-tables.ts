import type { Weather } from "@sillwatch/contract";
import type { JSONColumnType } from "kysely";
import type { EpochMs } from "../../../domain/time";
import type { WarningRecord } from "../../../domain/weather/warning";

export type WeatherTables = {
  /** One row for each home that has a position. */
  homeWeather: {
    homeId: string;
    lat: number;
    lon: number;
    weather: Weather | null;
    warnings: JSONColumnType<WarningRecord[]>;
    /** The time of the next refresh. While `claimId` is set, the time at which the claim expires. */
    dueAt: EpochMs;
    /** The `weatherState.generation` at the last claim. A lower one makes the row due. */
    generation: number;
    /** Identifies the fetch in flight. The result of any other fetch is discarded. */
    claimId: string | null;
  };
  /** One row. Incrementing `generation` makes every home due without writing to each. */
  weatherState: { generation: number };
};
