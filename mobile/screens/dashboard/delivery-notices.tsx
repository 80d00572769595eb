import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePorts } from "@/composition/PortsProvider";
import { Banner } from "@/design-system";
import { useDeviceAction } from "@/screens/hooks/use-device-action";
import { usePushStatus } from "@/screens/hooks/use-push-status";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/session-slice";

type DeliveryNoticesProps = { hasPushSender: boolean };

/** Names each reason why an alert might not reach this user. */
export const DeliveryNotices = memo(function DeliveryNotices({
  hasPushSender,
}: DeliveryNoticesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const { status, requestPermission } = usePushStatus();
  return (
    <>
      {status === "denied" && <PermissionDeniedBanner />}
      {!hasPushSender && (
        <Banner
          tone="quiet"
          icon="bell-off"
          message={t("dashboard.notices.noSender")}
          detail={t("dashboard.notices.mailOnly")}
        />
      )}
      {hasPushSender && status === "unsupported" && (
        <Banner
          tone="quiet"
          icon="bell-off"
          message={t("dashboard.notices.unsupported")}
          detail={t("dashboard.notices.unsupportedDetail")}
        />
      )}
      {hasPushSender && status === "failed" && (
        <Banner
          tone="amber"
          icon="bell-off"
          message={t("dashboard.notices.failed")}
          detail={t("dashboard.notices.failedDetail")}
          action={{ label: t("common.retry"), onPress: requestPermission }}
        />
      )}
      {user?.emailVerified === false && (
        <Banner
          tone="quiet"
          icon="email-alert"
          message={t("dashboard.notices.unverified")}
          detail={t("dashboard.notices.unverifiedDetail")}
          onPress={() => navigation.navigate("VerifyEmail")}
        />
      )}
    </>
  );
});

function PermissionDeniedBanner(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = usePorts().system;
  const runDeviceAction = useDeviceAction();
  const action = openSettings
    ? { label: t("dashboard.notices.openSettings"), onPress: () => runDeviceAction(openSettings) }
    : undefined;
  return (
    <Banner
      tone="amber"
      icon="bell-off"
      message={t("dashboard.notices.denied")}
      detail={t("dashboard.notices.deniedDetail")}
      action={action}
    />
  );
}
