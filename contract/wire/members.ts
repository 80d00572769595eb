import type { Channel } from "./notifications";
import type { IsoDateTime } from "./time";

export type Role = "owner" | "member";

export type Member = {
  homeId: string;
  userId: string;
  role: Role;
  joinedAt: IsoDateTime;
  displayName: string;
  email: string;
  /** The channels on which an alarm would reach this member now. */
  reachableBy: Channel[];
};

export type InviteStatus = "pending" | "accepted" | "expired" | "revoked";

export type Invite = {
  id: string;
  code: string;
  homeId: string;
  email: string;
  expiresAt: IsoDateTime;
  status: InviteStatus;
  /** Opens Enter invite code with `code` filled in. */
  link: string;
};
