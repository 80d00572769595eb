import type {
  AckMessage,
  DetectionMessage,
  IsoDateTime,
  Language,
  StatusMessage,
} from "@sillwatch/contract";

/** Heartbeats are never buffered. */
export type BufferedMessage = DetectionMessage | StatusMessage | AckMessage;

export type PairedSensor = {
  sensitivity: number;
  watchOver: boolean;
  entryDoor: boolean;
  checkInDueAt: number;
};

export type Arming = {
  sirenSeconds: number;
  entryDelaySeconds: number;
  exitDelayUntil: number;
  /** The command's `exitDelayUntil`, which tells a new arming from a change of settings. */
  serverExitDelayUntil: IsoDateTime | null;
};

export type Announcement = { text: string; language: Language; spokenAt: number };

/** What a reboot or a new pairing erases. Times are epoch milliseconds of the gateway's clock. */
export type VolatileState = {
  /** Null while disarmed. */
  arming: Arming | null;
  sirenUntil: number | null;
  entryDelayUntil: number | null;
  walkTestUntil: number | null;
  lastHeartbeatAt: number | null;
  pairedSensors: Record<string, PairedSensor>;
  appliedCommandIds: string[];
};

/** Plain JSON, so that it can be saved and restored. */
export type FirmwareState = VolatileState & {
  serial: string;
  pairingId: string | null;
  bootCount: number;
  detectionCount: number;
  /** The server's time minus the gateway's. */
  serverOffsetMs: number;
  backlog: BufferedMessage[];
  announcements: Announcement[];
};

export function createVolatileState(): VolatileState {
  return {
    arming: null,
    sirenUntil: null,
    entryDelayUntil: null,
    walkTestUntil: null,
    lastHeartbeatAt: null,
    pairedSensors: {},
    appliedCommandIds: [],
  };
}

export function createFirmwareState(serial: string): FirmwareState {
  return {
    ...createVolatileState(),
    serial,
    pairingId: null,
    bootCount: 1,
    detectionCount: 0,
    serverOffsetMs: 0,
    backlog: [],
    announcements: [],
  };
}
