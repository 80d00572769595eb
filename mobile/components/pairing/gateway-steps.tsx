import type { GatewayType } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, NumberedSteps } from "@/design-system";

const STEPS = ["plugIn", "prepare", "connect"] as const;

export function GatewaySteps({ type }: { type: GatewayType }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card accent="teal" title={t(`devices.gateway.${type}.title`)}>
      <NumberedSteps steps={STEPS.map((step) => t(`devices.gateway.${type}.${step}`))} />
    </Card>
  );
}
