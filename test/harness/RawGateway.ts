import type {
  GatewayCommand,
  GatewayCommandsResponse,
  GatewayEventsResponse,
} from "@sillwatch/contract";
import type { Clock } from "@sillwatch/server";
import { ApiClient, type ApiResponse } from "../../dev/ApiClient";
import type { GatewayCredentials } from "../../dev/stand-ins/gateway/StandInGateway";

type MessageFields = Record<string, unknown>;

/** Speaks the gateway protocol with no firmware, so a test controls every field. */
export class RawGateway extends ApiClient {
  constructor(
    serverUrl: string,
    readonly credentials: GatewayCredentials,
    private readonly clock: Clock,
  ) {
    super(serverUrl, { authorization: `Bearer ${credentials.secret}` });
  }

  /** Posts one message or an array. `serial` and `ts` default to this gateway and the clock. */
  postEvents(fields: MessageFields | MessageFields[]): Promise<ApiResponse<GatewayEventsResponse>> {
    const envelope = { serial: this.credentials.serial, ts: new Date(this.clock.now()) };
    const body = Array.isArray(fields)
      ? fields.map((message) => ({ ...envelope, ...message }))
      : { ...envelope, ...fields };
    return this.send("POST", "/gateway/events", body);
  }

  pollCommands(waitSeconds: number = 0): Promise<ApiResponse<GatewayCommandsResponse>> {
    return this.send("GET", `/gateway/commands?wait=${waitSeconds}`);
  }

  /** Returns the waiting commands without acknowledging them. */
  async getCommands(): Promise<GatewayCommand[]> {
    return (await this.pollCommands()).body.commands;
  }
}
