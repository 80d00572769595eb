import { CHANNELS, type Channel, SECOND_MS } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getTestResultView, type TestStatus } from "@/components/settings/notification-view";
import { Button, Card, IconText, useAnnouncement } from "@/design-system";
import { useWrite } from "@/screens/hooks/use-write";
import { notificationsApi, useSendTestAlertMutation } from "@/store/api/notifications-api";

type TestAlertArgs = { homeId: string; testAlertId: string };

const POLL_INTERVAL_MS = SECOND_MS;

export function TestAlert({ homeId }: { homeId: string }): ReactElement {
  const { t } = useTranslation();
  const sendTestAlert = useWrite(useSendTestAlertMutation());
  const [testAlertId, setTestAlertId] = useState<string | null>(null);

  async function startTest(): Promise<void> {
    const outcome = await sendTestAlert.run({ homeId });
    setTestAlertId(outcome.kind === "accepted" ? outcome.data.id : null);
  }

  return (
    <>
      {testAlertId && <TestResults homeId={homeId} testAlertId={testAlertId} />}
      <Button
        icon="bell-ring"
        label={t("settings.notifications.test.action")}
        busy={sendTestAlert.isPending}
        onPress={startTest}
      />
    </>
  );
}

function TestResults(args: TestAlertArgs): ReactElement {
  const { getTestAlert } = notificationsApi.endpoints;
  const { currentData: report, error } = getTestAlert.useQueryState(args);
  const isSettled = CHANNELS.every((channel) => report && report[channel] !== "pending");
  getTestAlert.useQuerySubscription(args, { pollingInterval: isSettled ? 0 : POLL_INTERVAL_MS });

  function getStatus(channel: Channel): TestStatus {
    const status = report?.[channel] ?? "pending";
    return status === "pending" && error ? "unknown" : status;
  }

  return (
    <View role="status">
      <Card>
        {CHANNELS.map((channel) => (
          <TestResult key={channel} channel={channel} status={getStatus(channel)} />
        ))}
      </Card>
    </View>
  );
}

function TestResult({ channel, status }: { channel: Channel; status: TestStatus }): ReactElement {
  const { t } = useTranslation();
  const { icon, color, statusKey } = getTestResultView(channel, status);
  const text = t("settings.notifications.test.result", {
    channel: t(`members.channels.${channel}`),
    status: t(statusKey),
  });
  useAnnouncement(status === "pending" ? undefined : text);

  return (
    <IconText icon={icon} iconSize={20} variant="control" color={color}>
      {text}
    </IconText>
  );
}
