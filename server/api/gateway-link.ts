import { LIMITS, SECOND_MS } from "@sillwatch/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Clock } from "../domain/ports/Clock";
import { InvalidMessageError, RefusalError } from "../domain/RefusalError";
import { type GatewayCredentials, parseGatewaySecret } from "../infrastructure/secrets";
import type { CommandPoller } from "../services/gateway-link/CommandPoller";
import { HeldPoll } from "../services/gateway-link/HeldPoll";
import type { MessageReceiver } from "../services/gateway-link/MessageReceiver";
import { CallLimiter } from "./CallLimiter";
import { getBearerToken } from "./request-headers";

export type GatewayLink = { receiver: MessageReceiver; poller: CommandPoller };

export function registerGatewayLink(
  app: FastifyInstance,
  { receiver, poller }: GatewayLink,
  clock: Clock,
): void {
  const limiter = new CallLimiter(clock, LIMITS.callsPerMinute, "tooManyCalls");
  const options = { config: { access: "gateway" } } as const;

  function readCredentials(request: FastifyRequest): GatewayCredentials {
    const credentials = parseGatewaySecret(getBearerToken(request.headers));
    if (!credentials) throw new RefusalError("wrongGatewaySecret");
    // Counted by secret, so that knowing a serial is not enough to use up a gateway's calls.
    limiter.countCall(credentials.secretHash);
    return credentials;
  }

  app.post("/gateway/events", options, (request) =>
    receiver.receiveMessages(readCredentials(request), request.body),
  );

  app.get<{ Querystring: { wait?: unknown } }>("/gateway/commands", options, (request, reply) => {
    const credentials = readCredentials(request);
    const poll = new HeldPoll(parseWaitSeconds(request.query.wait) * SECOND_MS);
    reply.raw.once("close", () => {
      // A proxy's restart closes every poll at once, and responding to each would hold up alarms.
      reply.hijack();
      poll.end();
    });
    return poller.pollCommands(credentials, poll);
  });
}

function parseWaitSeconds(wait: unknown = 0): number {
  const seconds = Number(wait);
  if (seconds >= 0 && seconds <= LIMITS.commandWaitSeconds) return seconds;
  throw new InvalidMessageError(`wait must be from 0 to ${LIMITS.commandWaitSeconds} seconds`);
}
