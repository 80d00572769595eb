import type { Dashboard, EventType, HomeEvent, RouteInput, Sensor } from "@sillwatch/contract";
import type { StandInGateway } from "../../dev/stand-ins/gateway/StandInGateway";
import { createSensorDevice } from "../../dev/stand-ins/gateway/sensor-device";
import { RawGateway } from "./RawGateway";
import { TestSensor } from "./TestSensor";
import type { TestServer } from "./TestServer";
import { type SignUpOptions, signUp, type TestUser } from "./users";

export type SensorOptions = Partial<RouteInput<"PATCH /sensors/:sensorId">> & { serial?: string };

/** A home with an online gateway. Each write is the owner's, and is acknowledged on return. */
export class TestHome {
  /** Posts as `gateway` without passing through its firmware. */
  readonly rawGateway: RawGateway;

  constructor(
    private readonly server: TestServer,
    readonly id: string,
    readonly owner: TestUser,
    readonly gateway: StandInGateway,
  ) {
    this.rawGateway = new RawGateway(server.url, gateway.credentials, server.clock);
  }

  async arm(): Promise<void> {
    await this.owner.call("POST /homes/:homeId/arm", { homeId: this.id });
    await this.gateway.sync();
  }

  async disarm(): Promise<void> {
    await this.owner.call("POST /homes/:homeId/disarm", { homeId: this.id });
    await this.gateway.sync();
  }

  async updateSettings(settings: RouteInput<"PATCH /homes/:homeId">): Promise<void> {
    await this.owner.call("PATCH /homes/:homeId", { homeId: this.id, ...settings });
    await this.gateway.sync();
  }

  async addSensor(options: SensorOptions = {}): Promise<TestSensor> {
    const { serial, name = "Kitchen window", ...settings } = options;
    const device = createSensorDevice(serial ? { serial } : {});
    this.gateway.sensorDevices.push(device);
    const input = { homeId: this.id, serial: device.serial, name };
    const sensor = await this.owner.call("POST /homes/:homeId/sensors", input);
    await this.gateway.sync();
    if (Object.keys(settings).length > 0) await this.updateSensor(sensor.id, settings);
    return new TestSensor(sensor, device, this.gateway);
  }

  async updateSensor(sensorId: string, settings: Omit<SensorOptions, "serial">): Promise<void> {
    await this.owner.call("PATCH /sensors/:sensorId", { sensorId, ...settings });
    await this.gateway.sync();
  }

  /** Signs up a user, who accepts an invite. */
  async addMember(options: SignUpOptions = {}): Promise<TestUser> {
    const member = await signUp(this.server, { displayName: "Member", ...options });
    const invite = await this.owner.call("POST /invites", { homeId: this.id, email: member.email });
    await member.call("POST /invites/accept", { code: invite.code });
    return member;
  }

  getDashboard(): Promise<Dashboard> {
    return this.owner.call("GET /homes/:homeId", { homeId: this.id });
  }

  async getSensor(sensorId: string): Promise<Sensor | undefined> {
    return (await this.getDashboard()).sensors.find((sensor) => sensor.id === sensorId);
  }

  /** Returns the newest 200 events, of `type` if given, newest first. */
  async getEvents(type?: EventType): Promise<HomeEvent[]> {
    const query = { homeId: this.id, type, limit: 200 };
    return (await this.owner.call("GET /homes/:homeId/events", query)).events;
  }
}
