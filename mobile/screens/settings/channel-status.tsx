import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChannelRow } from "@/components/settings/channel-row";
import { usePorts } from "@/composition/PortsProvider";
import { useDeviceAction } from "@/screens/hooks/use-device-action";
import { usePushStatus } from "@/screens/hooks/use-push-status";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/session-slice";

type RowAction = { label: string; onPress: () => void };

export function PushStatusRow({ hasPushSender }: { hasPushSender: boolean }): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = usePorts().system;
  const { status, requestPermission } = usePushStatus();
  const runDeviceAction = useDeviceAction();
  const state = hasPushSender ? status : "unavailable";

  function getAction(): RowAction | undefined {
    if (state === "undetermined") {
      return { label: t("settings.notifications.push.allow"), onPress: requestPermission };
    }
    if (state !== "denied" || !openSettings) return undefined;
    return {
      label: t("settings.notifications.push.openSettings"),
      onPress: () => runDeviceAction(openSettings),
    };
  }

  return (
    <ChannelRow
      channel="push"
      isReady={state === "granted"}
      message={t(`settings.notifications.push.${state}`)}
      action={getAction()}
    />
  );
}

export function MailStatusRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  if (user?.emailVerified) return <ChannelRow isReady channel="mail" message={user.email} />;

  return (
    <ChannelRow
      channel="mail"
      isReady={false}
      message={t("settings.notifications.mail.unconfirmed")}
      action={{ label: t("auth.verify.submit"), onPress: () => navigation.navigate("VerifyEmail") }}
    />
  );
}
