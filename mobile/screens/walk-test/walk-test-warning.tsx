import type { Dashboard } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/design-system";
import { useWrite } from "@/screens/hooks/use-write";
import { useDisarmMutation } from "@/store/api/homes-api";

/** Says why a walk test cannot run, also when another member arms the home during one. */
export function WalkTestWarning({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { home, gateway } = dashboard;
  const { t } = useTranslation();
  const disarm = useWrite(useDisarmMutation());
  if (gateway?.status !== "online") {
    return (
      <Banner
        tone="red"
        message={t(`homes.gateway.${gateway?.status ?? "none"}`)}
        detail={t("devices.walkTest.offlineAdvice")}
      />
    );
  }
  // The gateway stays armed until it acknowledges a disarm.
  if (home.armState === "disarmed" && !home.armPending) return null;
  return (
    <Banner
      tone="red"
      icon="lock"
      message={t("devices.walkTest.armed")}
      detail={t("devices.walkTest.armedAdvice")}
      action={{
        label: t("dashboard.arm.disarm"),
        busy: disarm.isPending,
        onPress: () => disarm.run({ homeId: home.id }),
      }}
    />
  );
}
