import pg from "pg";

/** Connection failure, rollback by conflict, exhausted resources, shutdown, lock timeout, standby. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|55P03|25006)/;

const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** pg reports its own connection failures as plain errors without a code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when|timeout expired|Query read timeout|Client .* not queryable)/;

/** Returns whether the same request can succeed later, which the API answers with 503. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError && TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? "")) {
    return true;
  }
  return isConnectionFailure(error);
}

export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return error.severity === "FATAL";
  if (!(error instanceof Error)) return false;
  const { code = "", syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === "connect" ||
    NETWORK_ERROR_CODE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}

export function isQueryTimeout(error: unknown): boolean {
  return error instanceof Error && error.message === "Query read timeout";
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === "23505";
}

/** A row was deleted between a request's access check and its write. */
export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === "23503";
}
