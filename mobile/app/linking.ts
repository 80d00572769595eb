import type { LinkingOptions, PathConfig } from "@react-navigation/native";
import { WEB_APP_PATH } from "@sillwatch/contract";
import { Platform } from "react-native";
import type { RootParams, TabParams } from "@/screens/navigation/params";

const TAB_PATHS: PathConfig<TabParams> = {
  path: "homes/:homeId",
  screens: { Dashboard: "", History: "history", Members: "members", Settings: "settings" },
};

export function createLinking(prefixes: string[]): LinkingOptions<RootParams> {
  return {
    prefixes,
    config: {
      path: Platform.OS === "web" ? WEB_APP_PATH : undefined,
      initialRouteName: "HomeList",
      screens: {
        HomeList: "",
        HomeTabs: TAB_PATHS,
        AddGateway: "homes/:homeId/add-gateway",
        AddSensor: "homes/:homeId/add-sensor",
        SensorDetail: "homes/:homeId/sensors/:sensorId",
        AlertDetail: "alerts/:alertId",
        WalkTest: "homes/:homeId/walk-test",
        CreateHome: "create-home",
        HomeLocation: "homes/:homeId/location",
        EntryRecords: "homes/:homeId/entry-records",
        WatchOver: "homes/:homeId/sensors/:sensorId/watch-over",
        Weather: "homes/:homeId/weather",
        SignIn: "sign-in",
        SignUp: "sign-up",
        MagicCode: "magic",
        VerifyEmail: "verify",
        Account: "account",
        ChangePassword: "account/password",
        EnterInvite: "invite",
        NotificationSettings: "homes/:homeId/notifications",
      },
    },
  };
}
