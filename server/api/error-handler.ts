import { getValidationMessage, type Refusal } from "@sillwatch/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import {
  InvalidInputError,
  InvalidMessageError,
  REFUSAL_STATUSES,
  type RefusalCode,
  RefusalError,
} from "../domain/RefusalError";
import { getRefusalMessage } from "../i18n/refusals";
import { isDatabaseUnavailable, isForeignKeyViolation } from "../infrastructure/postgres/errors";
import { getRequestLanguage } from "./request-headers";

/** Answers every error as a Refusal in the caller's language. */
export function sendRefusal(error: Error, request: FastifyRequest, reply: FastifyReply): void {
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
    request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");
  }
  const refusal: Refusal = { code, message: getRefusalMessage(code, language), field };
  reply.status(REFUSAL_STATUSES[code]).send(refusal);
}

function classifyError(error: Error): RefusalCode {
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return "bodyTooLarge";
  if (statusCode < 500) return "malformedRequest";
  if (isForeignKeyViolation(error)) return "notFound";
  return isDatabaseUnavailable(error) ? "databaseUnavailable" : "internalError";
}
