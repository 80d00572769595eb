/** The body of every 4xx and 5xx response. `message` is in the caller's language. */
export type Refusal = {
  code: string;
  message: string;
  /** The input field that the message belongs beside, if there is one. */
  field?: string;
};

/** The only refusal that signs a user out; a 401 from a proxy does not carry it. */
export const SESSION_EXPIRED_CODE = "notSignedIn";

/** Refuses a home that was deleted or that the caller is not a member of. */
export const HOME_NOT_FOUND_CODE = "homeNotFound";
