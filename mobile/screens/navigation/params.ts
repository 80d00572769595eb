import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { AccountParams } from "@/screens/navigation/account-params";
import type { HomeParams } from "@/screens/navigation/home-params";
import type { RecordsParams } from "@/screens/navigation/records-params";

export type TabParams = Record<"Dashboard" | "History" | "Members" | "Settings", undefined>;

export type RootParams = HomeParams &
  AccountParams &
  RecordsParams & {
    HomeList: undefined;
    HomeTabs: { homeId: string } & Partial<NavigatorScreenParams<TabParams>>;
  };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabScreenProps = { homeId: string };

/** Returns the id of the home that a stack route belongs to. */
export function getRouteHomeId({ params }: { params?: object }): string | undefined {
  return params && "homeId" in params && params.homeId ? String(params.homeId) : undefined;
}
