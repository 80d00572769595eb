import { EVENT_NAMES } from "@sillwatch/contract";
import type { Translation } from "@/i18n/keys";

export const events: Translation<"events"> = {
  types: EVENT_NAMES.ja,
  activityUnknown: "動きを確認できません",
  alarm: "警報",
  byYou: "あなたが操作",
  byUser: "{{name}}が操作",
  delayed: "遅れて受信",
  reviewed: "確認済み",
  battery: "{{percent}}%",
  offlineFor: "{{duration}}ぶりに復旧",
  noHeartbeat: "{{duration}}以上応答なし",
  quietFor: "{{count}}時間",
  equipmentUnreachable: "機器と通信できません",
  pausedThrough: "{{date}}まで",
};
