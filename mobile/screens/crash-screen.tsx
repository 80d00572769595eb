import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Frame, TitleHeader } from "@/design-system";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame
      header={<TitleHeader title={t("common.appName")} />}
      footer={<Button label={t("common.crash.restart")} onPress={onRestart} />}
    >
      <EmptyState
        icon="alert-octagon"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      />
    </Frame>
  );
}
