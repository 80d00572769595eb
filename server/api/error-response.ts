import type { IncomingMessage } from "node:http";
import { getValidationMessage, LIMITS, type Refusal } from "@sillwatch/contract";
import type { FastifyError } from "fastify";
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

export type ErrorResponse = { status: number; headers: Record<string, string>; body: Refusal };

/** Makes any error a Refusal in the caller's language. The URL can hold a mailed code, so `routeName` is logged. */
export function toErrorResponse(
  error: Error,
  request: IncomingMessage,
  routeName: string | undefined,
  log: Logger,
): ErrorResponse {
  const language = getRequestLanguage(request.headers);
  if (error instanceof InvalidMessageError) {
    return { status: 400, headers: {}, body: { code: "invalidMessage", message: error.message } };
  }
  if (error instanceof InvalidInputError) {
    const { code, field } = error;
    const text = getValidationMessage(code, language);
    const message = code === "invalidValue" && field ? `${field}: ${text}` : text;
    return { status: 400, headers: {}, body: { code, message, field } };
  }

  const code = error instanceof RefusalError ? error.code : classifyError(error);
  const field = error instanceof RefusalError ? error.field : undefined;
  if (code === "internalError") {
    log.error({ err: error }, `${request.method} ${routeName} failed`);
  } else if (code === "databaseUnavailable" && !(error instanceof RefusalError)) {
    log.warn({ err: error }, "Request refused because the database is unavailable");
  }

  const status = REFUSAL_STATUSES[code];
  const headers: ErrorResponse["headers"] = {};
  if (status === 429 || status === 503) headers["retry-after"] = String(getRetryAfter(error, code));
  // The rest of the body is not read.
  if (code === "bodyTooLarge") headers.connection = "close";
  return { status, headers, body: { code, message: getRefusalMessage(code, language), field } };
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
