/** URLs other than a stack's file paths, bearer credentials, long tokens, and numeric codes. */
const SECRET_PATTERN = /\b(?!file:)[a-z]+:\/\/\S+|\bBearer \S+|[\w-]{40,}|\b\d{6,8}\b/gi;

export type LoggedError = { type: string; message: string; code?: string; stack?: string };

/** Returns the messages of `error` and its causes on one line. */
export function describeError(error: unknown): string {
  if (typeof error === "string") return error;
  if (!(error instanceof Error)) return `A value of type ${typeof error} was thrown`;
  // Connecting to a host with several addresses fails with an AggregateError without a message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  const causeText = cause instanceof Error ? redactSecrets(describeError(cause)) : "";
  return [error.message, causeText].filter(Boolean).join(": ").replace(/\s+/g, " ");
}

/** Keeps only known fields: pg errors carry their client and row values, HTTP errors their headers. */
export function serializeError(error: unknown): LoggedError {
  const message = redactSecrets(describeError(error));
  if (!(error instanceof Error)) return { type: typeof error, message };

  const { name, code, stack = "" } = error as NodeJS.ErrnoException;
  const frames = stack.split("\n").filter((line) => line.startsWith("    at "));
  return { type: name, message, code: code?.toString(), stack: frames.join("\n") };
}

function redactSecrets(text: string): string {
  return text.replace(SECRET_PATTERN, "[redacted]");
}
