import { account } from "@/i18n/en/account";
import { alert } from "@/i18n/en/alert";
import { auth } from "@/i18n/en/auth";
import { common } from "@/i18n/en/common";
import { dashboard } from "@/i18n/en/dashboard";
import { devices } from "@/i18n/en/devices";
import { events } from "@/i18n/en/events";
import { history } from "@/i18n/en/history";
import { homes } from "@/i18n/en/homes";
import { members } from "@/i18n/en/members";
import { records } from "@/i18n/en/records";
import { settings } from "@/i18n/en/settings";
import { watchOver } from "@/i18n/en/watch-over";
import { weather } from "@/i18n/en/weather";

export const en = {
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
