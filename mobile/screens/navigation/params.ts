import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { PasswordOffer } from "@/store/slices/session-slice";

export type TabParams = Record<"Dashboard" | "History" | "Members" | "Settings", undefined>;

export type RootParams = {
  HomeList: undefined;
  HomeTabs: { homeId: string } & Partial<NavigatorScreenParams<TabParams>>;
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  /** The mailed link carries `email` and `code`. */
  MagicCode: { email?: string; code?: string; reason?: "passwordForgotten" } | undefined;
  VerifyEmail: { code?: string } | undefined;
  Account: undefined;
  /** `reason` is set just after a magic sign-in, when the current password is not needed. */
  ChangePassword: { reason?: PasswordOffer } | undefined;
  EnterInvite: { code?: string } | undefined;
  NotificationSettings: { homeId: string };
  AddGateway: { homeId: string };
  /** `sensorId` names an unpaired sensor whose values fill the form. */
  AddSensor: { homeId: string; sensorId?: string };
  SensorDetail: { homeId: string; sensorId: string };
  /** A mailed link carries no `homeId`. */
  AlertDetail: { alertId: string; homeId?: string };
  WalkTest: { homeId: string };
  CreateHome: undefined;
  HomeLocation: { homeId: string };
  EntryRecords: { homeId: string };
  WatchOver: { homeId: string; sensorId: string };
  Weather: { homeId: string };
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabScreenProps = { homeId: string };

/** Returns the id of the home that a stack route belongs to. */
export function getRouteHomeId({ params }: { params?: object }): string | undefined {
  return params && "homeId" in params && params.homeId ? String(params.homeId) : undefined;
}
