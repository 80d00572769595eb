import { DEFAULTS, type RouteInput } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import { queueArmStateCommand, removeCommands } from "./commands";
import type { Decision } from "./decision";
import type { HomeRecord } from "./state";

const ARM_COMMAND_SETTINGS = ["sirenSeconds", "exitDelaySeconds", "entryDelaySeconds"] as const;

export function createHomeRecord(
  identity: { id: string; ownerId: string },
  input: RouteInput<"POST /homes">,
  now: EpochMs,
): HomeRecord {
  return {
    ...identity,
    name: input.name,
    timezone: input.timezone,
    area: input.area ?? null,
    lat: input.lat ?? null,
    lon: input.lon ?? null,
    sirenSeconds: DEFAULTS.sirenSeconds,
    voiceWarnings: true,
    exitDelaySeconds: DEFAULTS.exitDelaySeconds,
    entryDelaySeconds: DEFAULTS.entryDelaySeconds,
    armState: "disarmed",
    armChangedAt: null,
    exitDelayUntil: null,
    entryDelay: null,
    sirenAlertId: null,
    sirenTimeoutAt: null,
    silencedAt: null,
    recentIncidents: [],
    watchOverPausedUntil: null,
    deferredOfflineMail: null,
    dueAt: null,
    createdAt: now,
  };
}

export function changeHomeSettings(
  decision: Decision,
  changes: RouteInput<"PATCH /homes/:homeId">,
): void {
  const { home } = decision.state;
  const previousHome = { ...home };
  Object.assign(home, changes);

  const affectsGateway = ARM_COMMAND_SETTINGS.some((name) => home[name] !== previousHome[name]);
  if (affectsGateway && home.armState === "armed") queueArmStateCommand(decision);
  if (!home.voiceWarnings) removeCommands(decision, ({ body }) => body.cmd === "announce");
}
