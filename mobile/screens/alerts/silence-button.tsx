import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePorts } from "@/composition/PortsProvider";
import { Banner, Button } from "@/design-system";
import { useWrite } from "@/screens/hooks/use-write";
import { useSilenceAlarmMutation } from "@/store/api/alerts-api";

export function SilenceButton({ alertId }: { alertId: string }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const silence = useWrite(useSilenceAlarmMutation(), { showsToast: false });

  async function silenceAlarm(): Promise<void> {
    const outcome = await silence.run({ alertId });
    if (outcome.kind === "accepted") haptics.play("success");
  }

  return (
    <>
      {silence.errorMessage ? <Banner tone="red" message={silence.errorMessage} /> : null}
      <Button
        variant="alarm"
        icon="volume-off"
        label={t("alert.silence")}
        busy={silence.isPending}
        onPress={silenceAlarm}
      />
    </>
  );
}
