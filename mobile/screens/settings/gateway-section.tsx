import { type Dashboard, SECOND_MS } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { GatewayCard } from "@/components/settings/gateway-card";
import { Button, Columns, SettingRow } from "@/design-system";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { type GatewayAction, RemoveGatewaySheet } from "@/screens/settings/remove-gateway-sheet";

type GatewaySectionProps = { dashboard: Dashboard; isLive: boolean };

const TICK_INTERVAL_MS = 10 * SECOND_MS;

export function GatewaySection({ dashboard, isLive }: GatewaySectionProps): ReactElement {
  const { home, gateway } = dashboard;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const timeFormat = useTimeFormat(home.timezone);
  const [action, setAction] = useState<GatewayAction | null>(null);
  const isOwner = home.role === "owner";
  const openAddGateway = (): void => navigation.navigate("AddGateway", { homeId: home.id });

  return (
    <>
      {gateway ? (
        <GatewayCard
          gateway={gateway}
          isLive={isLive}
          lastSeenAge={
            gateway.lastSeenAt && timeFormat.formatAgeInMinutes(gateway.lastSeenAt, nowMs)
          }
        >
          {isOwner && (
            <Columns minColumnWidth={110}>
              <Button
                compact
                variant="outline"
                label={t("settings.gateway.replace.button")}
                onPress={() => setAction("replace")}
              />
              <Button
                compact
                variant="dangerOutline"
                label={t("settings.gateway.remove.button")}
                onPress={() => setAction("remove")}
              />
            </Columns>
          )}
        </GatewayCard>
      ) : (
        <SettingRow
          striped
          icon={isOwner ? "plus" : "router-wireless-off"}
          title={t(isOwner ? "devices.gateway.add" : "homes.gateway.none")}
          onPress={isOwner ? openAddGateway : undefined}
        />
      )}
      {action && (
        <RemoveGatewaySheet
          homeId={home.id}
          action={action}
          onRemoved={action === "replace" ? openAddGateway : undefined}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}
