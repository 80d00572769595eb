import type { IncomingMessage, RequestListener, Server, ServerResponse } from "node:http";
import { LIMITS, SECOND_MS } from "@sillwatch/contract";
import { InvalidMessageError, RefusalError } from "../domain/RefusalError";
import { type GatewayCredentials, parseGatewaySecret } from "../infrastructure/secrets";
import type { ServiceContext } from "../services/context";
import type { CommandPoller } from "../services/gateway-link/CommandPoller";
import { HeldPoll } from "../services/gateway-link/HeldPoll";
import type { MessageReceiver } from "../services/gateway-link/MessageReceiver";
import { CallLimiter } from "./CallLimiter";
import { toErrorResponse } from "./error-response";
import { readJsonBody, sendJson } from "./json-bodies";
import { getBearerToken } from "./request-headers";

export type GatewayLink = { receiver: MessageReceiver; poller: CommandPoller };

// HTTP/1.1 lets a request name the whole URL.
const EVENTS_URL_PATTERN = /^(https?:\/\/[^/]+)?\/gateway\/events(\?|$)/;
const COMMANDS_URL_PATTERN = /^(https?:\/\/[^/]+)?\/gateway\/commands(\?|$)/;

/**
 * Serves the gateways' two routes, and passes other requests to `handleOtherRequest`. They bypass
 * Fastify to save its cost, because they are nearly all of the traffic and use no plugin.
 */
export function createGatewayListener(
  { clock, log }: ServiceContext,
  { receiver, poller }: GatewayLink,
  handleOtherRequest: RequestListener,
): RequestListener {
  const limiter = new CallLimiter(clock, LIMITS.callsPerMinute, "tooManyCalls");

  function readCredentials(request: IncomingMessage): GatewayCredentials {
    const credentials = parseGatewaySecret(getBearerToken(request.headers));
    if (!credentials) throw new RefusalError("wrongGatewaySecret");
    // Counted by secret, so that knowing a serial is not enough to use up a gateway's calls.
    limiter.countCall(credentials.secretHash);
    return credentials;
  }

  function pollCommands(request: IncomingMessage, response: ServerResponse): Promise<object> {
    const credentials = readCredentials(request);
    const poll = new HeldPoll(parseWaitSeconds(request) * SECOND_MS);
    response.on("close", () => poll.end());
    return poller.pollCommands(credentials, poll);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    try {
      if (request.method === "POST") {
        const body = await readJsonBody(request);
        sendJson(response, 200, await receiver.receiveMessages(readCredentials(request), body));
      } else {
        sendJson(response, 200, await pollCommands(request, response));
      }
    } catch (error) {
      const { status, headers, body } = toErrorResponse(error as Error, request, "/gateway/*", log);
      for (const [name, value] of Object.entries(headers)) response.setHeader(name, value);
      sendJson(response, status, body);
    }
  }

  return function routeRequest(this: Server, request, response) {
    if (!isGatewayRequest(request)) return handleOtherRequest(request, response);
    // During shutdown, the gateway's next request must go to another process.
    if (!this.listening) response.setHeader("connection", "close");
    void handleRequest(request, response);
  };
}

function isGatewayRequest({ method, url = "" }: IncomingMessage): boolean {
  if (method === "POST") return EVENTS_URL_PATTERN.test(url);
  return method === "GET" && COMMANDS_URL_PATTERN.test(url);
}

function parseWaitSeconds({ url = "" }: IncomingMessage): number {
  const seconds = Number(new URLSearchParams(url.split("?")[1]).get("wait"));
  if (seconds >= 0 && seconds <= LIMITS.commandWaitSeconds) return seconds;
  throw new InvalidMessageError(`wait must be from 0 to ${LIMITS.commandWaitSeconds} seconds`);
}
