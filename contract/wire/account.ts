import type { Language } from "../language";
import type { IsoDateTime } from "./time";

export type User = {
  id: string;
  email: string;
  displayName: string;
  createdAt: IsoDateTime;
  emailVerified: boolean;
  hasPassword: boolean;
  /** The language of this user's pushes and mail. */
  language: Language;
};

export type Session = {
  token: string;
  user: User;
  /** True when a magic sign-in first proved the address and so ended an earlier password. */
  passwordCleared: boolean;
};

export const PUSH_PLATFORMS = ["ios", "android", "web"] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export type PushToken = { userId: string; token: string; platform: string };
