import type { RealtimeMessages } from "@sillwatch/contract";
import { io, type Socket } from "socket.io-client";
import type { TestServer } from "./TestServer";
import { waitUntil } from "./wait";

type MessageName = keyof RealtimeMessages;

const RECONNECTION_DELAY_MS = 50;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** A Socket.IO client that records every message in order of arrival. */
export class RecordingSocket {
  readonly messages: { name: MessageName; payload: unknown }[] = [];

  constructor(readonly client: Socket) {
    client.onAny((name, payload) => this.messages.push({ name, payload }));
  }

  joinHome(homeId: unknown): Promise<{ ok: boolean }> {
    return this.client.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck("home:join", homeId);
  }

  getPayloads<Name extends MessageName>(name: Name): RealtimeMessages[Name][] {
    return this.messages
      .filter((message) => message.name === name)
      .map((message) => message.payload as RealtimeMessages[Name]);
  }

  /** Returns the first payload of `name` that matches, whether it has arrived or is yet to. */
  waitForMessage<Name extends MessageName>(
    name: Name,
    isMatch: (payload: RealtimeMessages[Name]) => unknown = () => true,
  ): Promise<RealtimeMessages[Name]> {
    return waitUntil(() => this.getPayloads(name).find(isMatch), `${name} matching ${isMatch}`);
  }
}

/** Connects as `user`, joins the room of `homeId` if given, and rejects when either is refused. */
export async function connectSocket(
  server: Pick<TestServer, "url" | "addCleanup">,
  user: { token: string },
  homeId?: string,
): Promise<RecordingSocket> {
  const client = io(server.url, {
    auth: { token: user.token },
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelay: RECONNECTION_DELAY_MS,
  });
  server.addCleanup(() => client.close());
  const socket = new RecordingSocket(client);
  await new Promise<void>((resolve, reject) => {
    client.once("connect", resolve).once("connect_error", reject);
  });
  if (homeId && !(await socket.joinHome(homeId)).ok) {
    throw new Error(`home:join was refused for homeId ${homeId}`);
  }
  return socket;
}
