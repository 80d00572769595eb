import type { GatewayType, Role } from "@sillwatch/contract";
import type { GeneratedAlways, JSONColumnType } from "kysely";
import type { Downtime } from "../../../domain/downtime";
import type {
  EventRecord,
  GatewayRecord,
  HomeRecord,
  SensorRecord,
} from "../../../domain/home/state";
import type { EpochMs } from "../../../domain/time";
import type { EventReview } from "../../../domain/views/event-view";
import type { AccountTables } from "./account-tables";
import type { DeliveryTables } from "./delivery-tables";
import type { WeatherTables } from "./weather-tables";

/** Names are snake_case in PostgreSQL. Every time is a bigint of the injected clock. */
export type Tables = AccountTables &
  DeliveryTables &
  WeatherTables & {
    homes: HomeRecord;
    memberships: { homeId: string; userId: string; role: Role; joinedAt: EpochMs };
    /** The factory's registry. A row of `gateways` is a home's claim on one of these. */
    gatewayDevices: {
      serial: string;
      type: GatewayType;
      pairingCodeHash: string;
      secretHash: string;
      createdAt: EpochMs;
    };
    gateways: GatewayRecord & { lastSeenPeriod: GeneratedAlways<number | null> };
    sensors: SensorRecord;
    events: Omit<EventRecord & EventReview, "userName" | "reviewedByName">;
    /** Deleted homes whose events are still being deleted in batches. */
    deletedHomes: { homeId: string };
    /** One row. */
    sweepState: { lastSweepAt: EpochMs | null; downtimes: JSONColumnType<Downtime[]> };
  };
