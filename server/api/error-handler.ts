import { getValidationMessage, LIMITS, type Refusal } from "@sillwatch/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { Logger } from "pino";
import {
  InvalidInputError,
  InvalidMessageError,
  REFUSAL_STATUSES,
  type RefusalCode,
  RefusalError,
} from "../domain/RefusalError";
import { getRefusalMessage } from "../i18n/refusals";
import { isDatabaseUnavailable, isForeignKeyViolation } from "../infrastructure/postgres/errors";
import { CallLimitError } from "./CallLimiter";
import { getRequestLanguage } from "./request-headers";

/** For a limit, the length of its window, after which a retry is certain to be accepted. */
const RETRY_AFTER_SECONDS: Partial<Record<RefusalCode, number>> = {
  databaseUnavailable: 1,
  overloaded: 2,
  tooManyAttempts: LIMITS.failedAttemptWindowMinutes * 60,
  tooManyMailedCodes: 3_600,
  tooManyTestAlerts: 3_600,
  tooManyInvites: 86_400,
};
const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** Answers every error as a Refusal in the caller's language. */
export function createErrorHandler(
  log: Logger,
): (error: Error, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, _request, reply) => sendRefusal(error, reply, log);
}

function sendRefusal(error: Error, reply: FastifyReply, log: Logger): void {
  const { request } = reply;
  const language = getRequestLanguage(request.headers);
  if (error instanceof InvalidMessageError) {
    reply.status(400).send({ code: "invalidMessage", message: error.message } satisfies Refusal);
    return;
  }
  if (error instanceof InvalidInputError) {
    const { code, field } = error;
    const text = getValidationMessage(code, language);
    const message = code === "invalidValue" && field ? `${field}: ${text}` : text;
    reply.status(400).send({ code, message, field } satisfies Refusal);
    return;
  }

  const code = error instanceof RefusalError ? error.code : classifyError(error);
  const field = error instanceof RefusalError ? error.field : undefined;
  if (code === "internalError") {
    // The route's pattern, because the request's own URL can hold a mailed code.
    log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  } else if (code === "databaseUnavailable" && !(error instanceof RefusalError)) {
    log.warn({ err: error }, "Request refused because the database is unavailable");
  }

  const status = REFUSAL_STATUSES[code];
  if (status === 429 || status === 503) reply.header("retry-after", getRetryAfter(error, code));
  const refusal: Refusal = { code, message: getRefusalMessage(code, language), field };
  reply.status(status).send(refusal);
}

function getRetryAfter(error: Error, code: RefusalCode): number {
  if (error instanceof CallLimitError) return error.retryAfterSeconds;
  return RETRY_AFTER_SECONDS[code] ?? DEFAULT_RETRY_AFTER_SECONDS;
}

function classifyError(error: Error): RefusalCode {
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return "bodyTooLarge";
  if (statusCode < 500) return "malformedRequest";
  if (isForeignKeyViolation(error)) return "notFound";
  return isDatabaseUnavailable(error) ? "databaseUnavailable" : "internalError";
}
