import type { NoticeText, NoticeTexts, NoticeValues } from "./notice-texts";

export const JAPANESE_NOTICE_TEXTS: NoticeTexts = {
  events: {
    vibration: ({ sensorName, time }) => ({
      heading: "警報：振動を検知",
      body: `${time}に「${sensorName}」が振動を検知しました。`,
    }),
    impact: ({ sensorName, time }) => ({
      heading: "警報：衝撃を検知",
      body: `${time}に「${sensorName}」が衝撃を検知しました。`,
    }),
    open: ({ sensorName, time }) => ({
      heading: "警報：開放を検知",
      body: `${time}に「${sensorName}」が開きました。`,
    }),
    close: ({ sensorName, time }) => ({
      heading: "閉まりました",
      body: `${time}に「${sensorName}」が閉まりました。`,
    }),
    armed: (values) => ({
      heading: "警戒を開始",
      body: `${formatAttribution(values)}警戒を開始しました。`,
    }),
    disarmed: (values) => ({
      heading: "警戒を解除",
      body: `${formatAttribution(values)}警戒を解除しました。`,
    }),
    sirenSilenced: (values) => ({
      heading: "サイレンを停止",
      body: `${formatAttribution(values)}サイレンを止めました。`,
    }),
    inactivity: describeInactivity,
    activityResumed: ({ sensorName, time }) => ({
      heading: "動きを再び確認",
      body: `${time}に「${sensorName}」が再び動きを検知しました。`,
    }),
    watchOverPaused: (values) => ({
      heading: "見守りを一時停止",
      body: `${formatAttribution(values)}見守りを${values.lastPausedDate}まで一時停止しました。`,
    }),
    watchOverResumed: (values) => ({
      heading: "見守りを再開",
      body: `${formatAttribution(values)}見守りを再開しました。`,
    }),
    gatewayOffline: ({ time }) => ({
      heading: "ゲートウェイがオフライン",
      body: `${time}時点でゲートウェイと通信できません。復旧するまでアラートは届きません。電源と通信状況を確認してください。`,
    }),
    gatewayOnline: ({ time }) => ({
      heading: "ゲートウェイが復旧",
      body: `${time}にゲートウェイがオンラインに戻りました。`,
    }),
    lowBattery: ({ sensorName, batteryPct }) => ({
      heading: "電池残量が低下",
      body: `「${sensorName}」の電池残量は${batteryPct}%です。早めに電池を交換してください。`,
    }),
    sensorLost: ({ sensorName }) => ({
      heading: "センサーの応答なし",
      body: `「${sensorName}」から24時間応答がなく、異常をお知らせできません。電池とゲートウェイまでの距離を確認してください。`,
    }),
    weatherWarning: ({ headline, time }) => ({
      heading: "気象・災害情報",
      body: `${headline}（${time}）`,
    }),
    test: ({ time }) => ({
      heading: "テストアラート",
      body: `${time}に依頼されたテストです。実際のアラートも同じ方法で届きます。`,
    }),
  },
  markDelayed: ({ heading, body }) => ({
    heading: `${heading}（遅延）`,
    body: `${body}このアラートは遅れて届いています。`,
  }),
  formatTitle: (heading, homeName) => `${heading}｜${homeName}`,
  formatDate: (month, day) => `${month}月${day}日`,
  formatDateTime: (date, time) => `${date} ${time}`,
  openAlert: "アラートを開く",
  openHome: "Sillwatchを開く",
  formatMailFooter: (homeName, timezone) =>
    `時刻はホームの現地時間（${timezone}）です。このメールは「${homeName}」のメンバーにお送りしています。ホームの設定でオフにできます。`,
};

function describeInactivity(values: NoticeValues): NoticeText {
  const { sensorName, quietHours, equipmentUnreachable, time } = values;
  if (equipmentUnreachable) {
    return {
      heading: "動きを確認できません",
      body: `${time}時点で「${sensorName}」から${quietHours}時間動きの報告がありません。機器と通信できないため、動きの有無は不明です。様子を確認してください。`,
    };
  }
  return {
    heading: `${quietHours}時間動きがありません`,
    body: `${time}時点で「${sensorName}」は${quietHours}時間動きを検知していません。様子を確認してください。`,
  };
}

function formatAttribution({ userName, time }: NoticeValues): string {
  return userName === null ? `${time}に` : `${time}に${userName}さんが`;
}
