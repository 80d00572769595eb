import { useIsFocused } from "@react-navigation/native";
import { type Dashboard, SECOND_MS } from "@sillwatch/contract";
import { type ReactElement, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { GatewayFields } from "@/components/pairing/gateway-fields";
import { usePorts } from "@/composition/PortsProvider";
import { Banner, Button } from "@/design-system";
import { useDashboard } from "@/screens/hooks/use-homes";
import type { Resource } from "@/screens/hooks/use-resource";
import type { ScreenProps } from "@/screens/navigation/params";
import { useOpenHome } from "@/screens/navigation/use-app-navigation";
import { PairingWait } from "@/screens/pairing/pairing-wait";
import { useGatewayPairing } from "@/screens/pairing/use-gateway-pairing";
import { DiscardGuard } from "@/screens/shell/discard-guard";
import { ScreenShell } from "@/screens/shell/screen-shell";

type AddGatewayFlowProps = { dashboard: Dashboard; resource: Resource<Dashboard> };

const PAIRING_TIMEOUT_MS = 120 * SECOND_MS;

export function AddGatewayScreen({ route }: ScreenProps<"AddGateway">): ReactElement {
  const { t } = useTranslation();
  const resource = useDashboard(route.params.homeId);
  if (!resource.data) return <ScreenShell title={t("devices.gateway.add")} resource={resource} />;
  return <AddGatewayFlow dashboard={resource.data} resource={resource} />;
}

function AddGatewayFlow({ dashboard, resource }: AddGatewayFlowProps): ReactElement {
  const { id: homeId, timezone } = dashboard.home;
  const { t } = useTranslation();
  const { toast, haptics } = usePorts();
  const openHome = useOpenHome();
  const isFocused = useIsFocused();
  const { form, phase, setPhase, isSerialClaimed, isConnected, startPairing } =
    useGatewayPairing(dashboard);
  const gatewayType = useWatch({ control: form.control, name: "type" });

  // Waits for the focus, so that an alert opened on top of this screen is not closed.
  useEffect(() => {
    if (!isConnected || !isFocused) return;
    haptics.play("success");
    toast.show(t("devices.gateway.connected"));
    openHome(homeId);
  }, [isConnected, isFocused, homeId, openHome, haptics, toast, t]);

  const waitingFooter = (
    <>
      <PairingWait
        homeId={homeId}
        label={t("devices.gateway.waiting")}
        timeoutMs={PAIRING_TIMEOUT_MS}
        onTimeout={() => setPhase("timedOut")}
      />
      <Button variant="outline" label={t("common.cancel")} onPress={() => setPhase("editing")} />
    </>
  );
  const editingFooter = (
    <>
      {form.errorMessage ? <Banner tone="red" message={form.errorMessage} /> : null}
      {phase === "timedOut" && (
        <Banner
          tone="red"
          message={t("devices.gateway.notFound")}
          detail={t(`devices.gateway.${gatewayType}.advice`)}
        />
      )}
      <Button
        label={t(phase === "timedOut" ? "common.retry" : "devices.gateway.connect")}
        busy={form.isSubmitting}
        onPress={startPairing}
      />
      <Button variant="link" label={t("devices.gateway.later")} onPress={() => openHome(homeId)} />
    </>
  );

  return (
    <ScreenShell
      title={t("devices.gateway.add")}
      resource={resource}
      timezone={timezone}
      footer={phase === "waiting" ? waitingFooter : editingFooter}
    >
      <GatewayFields
        form={form}
        isReadOnly={phase === "waiting"}
        isCodeAccepted={isSerialClaimed}
        onSubmit={startPairing}
      />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges && !isConnected} />
    </ScreenShell>
  );
}
