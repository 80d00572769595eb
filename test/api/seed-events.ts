import type { EventType } from "@sillwatch/contract";
import type { HomeFixture } from "../harness";

export type EventSeed = {
  type: EventType;
  at: string;
  /** Repeats the event, going back from `at` by `intervalMs` each time. */
  count?: number;
  intervalMs?: number;
  sensor?: { id: string; name: string };
  userId?: string;
  incidentId?: string;
};

/** Inserts history directly, where producing it through the gateway would take simulated weeks. */
export async function seedEvents({ server, homeId }: HomeFixture, seeds: EventSeed[]) {
  for (const { type, at, count = 1, intervalMs = 0, sensor, userId, incidentId } of seeds) {
    await server.database.query(
      `insert into events (id, home_id, type, occurred_at, received_at, sensor_id, sensor_name,
         user_id, incident_id, details)
       select gen_random_uuid(), $1, $2, time, time, $6, $7, $8, $9, '{}'
       from generate_series(0, $4::int - 1) as index,
         lateral (select $3::bigint - index * $5::bigint as time) as times`,
      [
        homeId,
        type,
        Date.parse(at),
        count,
        intervalMs,
        sensor?.id,
        sensor?.name,
        userId,
        incidentId,
      ],
    );
  }
}
