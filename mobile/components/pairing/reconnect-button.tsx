import type { GatewayType } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { GatewaySteps } from "@/components/pairing/gateway-steps";
import { Button, Sheet, Text } from "@/design-system";

/** Opens the connection steps, which a paired gateway needs again after a move or a new router. */
export function ReconnectButton({ type }: { type: GatewayType }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("devices.gateway.reconnect");

  return (
    <>
      <Button compact variant="outline" label={title} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={title}
        closeLabel={t("common.close")}
        onClose={() => setIsOpen(false)}
      >
        <Text>{t("devices.gateway.reconnectAdvice")}</Text>
        <GatewaySteps type={type} />
      </Sheet>
    </>
  );
}
