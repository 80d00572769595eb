import { account } from "@/i18n/ja/account";
import { alert } from "@/i18n/ja/alert";
import { auth } from "@/i18n/ja/auth";
import { common } from "@/i18n/ja/common";
import { dashboard } from "@/i18n/ja/dashboard";
import { devices } from "@/i18n/ja/devices";
import { events } from "@/i18n/ja/events";
import { history } from "@/i18n/ja/history";
import { homes } from "@/i18n/ja/homes";
import { members } from "@/i18n/ja/members";
import { records } from "@/i18n/ja/records";
import { settings } from "@/i18n/ja/settings";
import { watchOver } from "@/i18n/ja/watch-over";
import { weather } from "@/i18n/ja/weather";

export const ja = {
  account,
  alert,
  auth,
  common,
  dashboard,
  devices,
  events,
  history,
  homes,
  members,
  records,
  settings,
  watchOver,
  weather,
};
