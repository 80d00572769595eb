import type { Translation } from "@/i18n/keys";

export const homes: Translation<"homes"> = {
  title: "ホーム一覧",
  account: "アカウント",
  create: "ホームを作成",
  enterInvite: "招待コードを入力",
  emptyTitle: "ホームを追加するか、招待を受けましょう",
  emptyMessage: "ゲートウェイとそのラベル、または招待メールに記載のコードをご用意ください。",
  removed: "このホームは一覧からなくなりました",
  armState: { armed: "警戒中", disarmed: "解除中" },
  status: {
    alarm: "警報が鳴っています",
    entryDelay: "帰宅猶予中",
    arming: "警戒を開始しています…",
    disarming: "解除しています…",
    armFailed: "警戒を開始できませんでした",
    disarmFailed: "解除できませんでした",
    unguarded: "警戒できるセンサーがありません",
    unreachable: "警戒中ですが通知は届きません",
  },
  gateway: {
    none: "ゲートウェイ未登録",
    pairing: "ゲートウェイを接続中",
    online: "ゲートウェイ オンライン",
    offline: "ゲートウェイ オフライン",
  },
};
