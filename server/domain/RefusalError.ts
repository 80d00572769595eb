import {
  HOME_NOT_FOUND_CODE,
  SESSION_EXPIRED_CODE,
  type ValidationCode,
} from "@sillwatch/contract";

export const REFUSAL_STATUSES = {
  malformedRequest: 400,
  wrongPairingCode: 400,
  wrongGatewayType: 400,
  pauseDateOutOfRange: 400,
  wrongMailedCode: 400,
  wrongCurrentPassword: 400,
  currentPasswordRequired: 400,
  wrongCredentials: 401,
  [SESSION_EXPIRED_CODE]: 401,
  wrongGatewaySecret: 401,
  ownerOnly: 403,
  notFound: 404,
  [HOME_NOT_FOUND_CODE]: 404,
  sensorNotFound: 404,
  alertNotFound: 404,
  memberNotFound: 404,
  inviteNotFound: 404,
  emailTaken: 409,
  emailAlreadyVerified: 409,
  accountOwnsHomes: 409,
  alreadyMember: 409,
  ownerCannotLeave: 409,
  memberLimit: 409,
  inviteUsed: 409,
  inviteExpired: 409,
  inviteRevoked: 409,
  inviteNotRevocable: 409,
  alreadyReviewed: 409,
  gatewayMissing: 409,
  gatewayOffline: 409,
  gatewayInUse: 409,
  homeHasGateway: 409,
  homeArmed: 409,
  homeLimit: 409,
  sensorExists: 409,
  sensorLimit: 409,
  bodyTooLarge: 413,
  tooManyMessages: 413,
  tooManyCalls: 429,
  tooManyAnonymousCalls: 429,
  tooManyAttempts: 429,
  tooManyMailedCodes: 429,
  tooManyInvites: 429,
  tooManyTestAlerts: 429,
  internalError: 500,
  databaseUnavailable: 503,
  overloaded: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUSES;

/** A request that a rule refuses. The API translates `code` into the caller's language. */
export class RefusalError extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly field?: string,
  ) {
    super(`Request refused with code ${code}`);
  }
}

/** Input that fails one of the contract's validation rules. Its status is 400. */
export class InvalidInputError extends Error {
  constructor(
    readonly code: ValidationCode,
    readonly field?: string,
  ) {
    super(`Input failed validation with code ${code}`);
  }
}

/** A gateway message that cannot be used. Its status is 400, and its text is for firmware logs. */
export class InvalidMessageError extends Error {}
