import type { NoticeText, NoticeTexts, NoticeValues } from "./notice-texts";

const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

export const ENGLISH_NOTICE_TEXTS: NoticeTexts = {
  events: {
    vibration: ({ sensorName, time }) => ({
      heading: "Vibration alarm",
      body: `${sensorName} detected vibration at ${time}.`,
    }),
    impact: ({ sensorName, time }) => ({
      heading: "Impact alarm",
      body: `${sensorName} detected an impact at ${time}.`,
    }),
    open: ({ sensorName, time }) => ({
      heading: "Opening alarm",
      body: `${sensorName} was opened at ${time}.`,
    }),
    close: ({ sensorName, time }) => ({
      heading: "Closed",
      body: `${sensorName} was closed at ${time}.`,
    }),
    armed: (values) => ({
      heading: "Armed",
      body: `Security was armed ${formatAttribution(values)}.`,
    }),
    disarmed: (values) => ({
      heading: "Disarmed",
      body: `Security was disarmed ${formatAttribution(values)}.`,
    }),
    sirenSilenced: (values) => ({
      heading: "Alarm silenced",
      body: `The siren was silenced ${formatAttribution(values)}.`,
    }),
    inactivity: describeInactivity,
    activityResumed: ({ sensorName, time }) => ({
      heading: "Activity resumed",
      body: `${sensorName} detected activity again at ${time}.`,
    }),
    watchOverPaused: (values) => ({
      heading: "Watch-over paused",
      body: `Watch-over was paused ${formatAttribution(values)}. It resumes after ${values.lastPausedDate}.`,
    }),
    watchOverResumed: (values) => ({
      heading: "Watch-over resumed",
      body: `Watch-over was resumed ${formatAttribution(values)}.`,
    }),
    gatewayOffline: ({ time }) => ({
      heading: "Gateway offline",
      body: `The gateway was found offline at ${time}. Alarms can't reach you until it is back. Check its power and connection.`,
    }),
    gatewayOnline: ({ time }) => ({
      heading: "Gateway back online",
      body: `The gateway reconnected at ${time}.`,
    }),
    lowBattery: ({ sensorName, batteryPct }) => ({
      heading: "Low battery",
      body: `${sensorName} is down to ${batteryPct}%. Replace its battery soon.`,
    }),
    sensorLost: ({ sensorName }) => ({
      heading: "Sensor lost",
      body: `${sensorName} has not reported for 24 hours, so it can't alert you. Check its battery and its distance from the gateway.`,
    }),
    weatherWarning: ({ headline, time }) => ({
      heading: "Weather warning",
      body: `${headline} (${time})`,
    }),
    test: ({ time }) => ({
      heading: "Test alert",
      body: `This is the test you asked for at ${time}. A real alert reaches you the same way.`,
    }),
  },
  markDelayed: ({ heading, body }) => ({
    heading: `${heading} (delayed)`,
    body: `${body} This alert was delayed on its way to you.`,
  }),
  formatTitle: (heading, homeName) => `${heading} · ${homeName}`,
  formatDate: (month, day) => `${MONTH_NAMES[month - 1]} ${day}`,
  formatDateTime: (date, time) => `${time} on ${date}`,
  openAlert: "Open alert",
  openHome: "Open Sillwatch",
  formatMailFooter: (homeName, timezone) =>
    `Times are the home's (${timezone}). You get this e-mail as a member of ${homeName}, and can turn it off in that home's Settings.`,
};

function describeInactivity(values: NoticeValues): NoticeText {
  const { sensorName, quietHours, equipmentUnreachable, time } = values;
  const period = quietHours === 1 ? "1 hour" : `${quietHours} hours`;
  if (equipmentUnreachable) {
    return {
      heading: "Activity unknown",
      body: `${sensorName} has reported no activity for ${period} as of ${time}, but the equipment is unreachable, so activity is unknown. Please check in.`,
    };
  }
  return {
    heading: `No activity for ${period}`,
    body: `${sensorName} has detected no activity for ${period} as of ${time}. Please check in.`,
  };
}

function formatAttribution({ userName, time }: NoticeValues): string {
  return userName === null ? `at ${time}` : `by ${userName} at ${time}`;
}
