import { SECOND_MS } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Columns } from "@/design-system";
import { PairingWait } from "@/screens/pairing/pairing-wait";
import type { SensorPairing } from "@/screens/pairing/use-sensor-pairing";

type SensorPairingFooterProps = { homeId: string; pairing: SensorPairing };

const PAIRING_TIMEOUT_MS = 60 * SECOND_MS;

export function SensorPairingFooter({ homeId, pairing }: SensorPairingFooterProps): ReactElement {
  const { t } = useTranslation();
  const { form, phase } = pairing;
  return (
    <>
      {form.errorMessage ? <Banner tone="red" message={form.errorMessage} /> : null}
      {phase === "waiting" && (
        <PairingWait
          homeId={homeId}
          label={t("devices.pairing.waiting")}
          timeoutMs={PAIRING_TIMEOUT_MS}
          onTimeout={pairing.handleTimeout}
        />
      )}
      {phase === "timedOut" && (
        <Banner
          tone="red"
          message={t("devices.pairing.notFound")}
          detail={t("devices.pairing.notFoundAdvice")}
        />
      )}
      <Columns>
        {phase !== "waiting" && (
          <Button
            label={t(phase === "timedOut" ? "common.retry" : "devices.pairing.pair")}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        )}
        {phase !== "editing" && (
          <Button
            variant="outline"
            label={t("common.cancel")}
            busy={pairing.isCancelling}
            onPress={pairing.cancelPairing}
          />
        )}
      </Columns>
    </>
  );
}
