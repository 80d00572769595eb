import type { Language } from "../language";
import type { DetectionType } from "./events";
import type { IsoDateTime } from "./time";

type MessageEnvelope = { serial: string; ts: IsoDateTime };

type SensorReadings = { sensor: string; level?: number; battery?: number; rssi?: number };

export type DetectionMessage = MessageEnvelope &
  SensorReadings & { type: DetectionType; id?: string };

/** A check-in. During a walk test it also carries the `level` of a vibration below the threshold. */
export type StatusMessage = MessageEnvelope & SensorReadings & { type: "status"; open?: boolean };

export type HeartbeatMessage = MessageEnvelope & {
  type: "heartbeat";
  firmware?: string;
  bootId?: string;
};

export type AckMessage = MessageEnvelope & { type: "ack"; commandId: string; error?: string };

export type GatewayMessage = DetectionMessage | StatusMessage | HeartbeatMessage | AckMessage;

export type RejectedMessage = { index: number; message: string };

export type GatewayEventsResponse = {
  serverTime: IsoDateTime;
  pairingId: string | null;
  rejected: RejectedMessage[];
};

export type GatewayCommandBody =
  | {
      cmd: "arm";
      sirenSeconds: number;
      exitDelaySeconds: number;
      entryDelaySeconds: number;
      /** In server time, so that a repeated or late `arm` does not restart the exit delay. */
      exitDelayUntil: IsoDateTime | null;
    }
  | { cmd: "disarm" }
  | { cmd: "silence" }
  | {
      cmd: "setSensor";
      sensor: string;
      sensitivity: number;
      watchOver: boolean;
      entryDoor: boolean;
      paired: boolean;
    }
  | { cmd: "announce"; text: string; language: Language }
  | { cmd: "walkTest"; until: IsoDateTime };

export type GatewayCommand = { id: string } & GatewayCommandBody;

export type GatewayCommandsResponse = { commands: GatewayCommand[]; pairingId: string | null };
