import type { LinkingOptions, PathConfig } from "@react-navigation/native";
import { WEB_APP_PATH } from "@sillwatch/contract";
import { Platform } from "react-native";
import { ACCOUNT_PATHS } from "@/app/routes/account-routes";
import { HOME_PATHS } from "@/app/routes/home-routes";
import { RECORDS_PATHS } from "@/app/routes/records-routes";
import type { RootParams, TabParams } from "@/screens/navigation/params";

const TAB_PATHS: PathConfig<TabParams> = {
  path: "homes/:homeId",
  screens: { Dashboard: "", History: "history", Members: "members", Settings: "settings" },
};

export function createLinking(prefix: string): LinkingOptions<RootParams> {
  return {
    prefixes: [prefix],
    config: {
      path: Platform.OS === "web" ? WEB_APP_PATH : undefined,
      initialRouteName: "HomeList",
      screens: {
        HomeList: "",
        HomeTabs: TAB_PATHS,
        ...HOME_PATHS,
        ...ACCOUNT_PATHS,
        ...RECORDS_PATHS,
      },
    },
  };
}
