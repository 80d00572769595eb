import type { Gateway, Sensor } from "./devices";
import type { HomeEvent } from "./events";
import type { Home } from "./home";
import type { WeatherWarning } from "./weather";

/** The messages of a home's room, by name. */
export type HomeMessages = {
  "event:new": HomeEvent;
  /** An event became an alarm or was reviewed. A review covers its whole incident so far. */
  "event:update": HomeEvent;
  "sensor:update": Sensor;
  /** Also sent for each heartbeat, which moves `lastSeenAt`. */
  "gateway:status": Gateway;
  /** The arm state, its acknowledgement or a running delay changed. */
  "arm:changed": Home;
  /** Any other field of the home changed. */
  "home:update": Home;
  "warning:new": WeatherWarning;
  /** Refetch: a device was removed, or the members, invites or weather changed. */
  "home:invalidate": { homeId: string };
};

/** The messages that a socket receives without joining a room, by name. */
export type UserMessages = {
  /** The user created or joined a home. */
  "home:added": { homeId: string };
  /** The home was deleted, or the user is no longer a member. */
  "home:removed": { homeId: string };
  /** Refetch everything: the server may have missed changes. */
  "cache:invalidate": Record<string, never>;
};

export type RealtimeMessages = HomeMessages & UserMessages;

export type ServerToClientEvents = {
  [Name in keyof RealtimeMessages]: (payload: RealtimeMessages[Name]) => void;
};

export type ClientToServerEvents = {
  /** An array counts as one call, and joins all of its homes or none. */
  "home:join": (homeIds: string | string[], acknowledge: (result: { ok: boolean }) => void) => void;
};
