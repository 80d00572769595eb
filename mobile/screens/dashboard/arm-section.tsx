import { type ArmState, type Dashboard, SECOND_MS } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { ArmAnywaySheet } from "@/components/dashboard/arm-anyway-sheet";
import { ArmCard } from "@/components/dashboard/arm-card";
import { ArmFailureBanner } from "@/components/dashboard/arm-failure-banner";
import { ReconnectButton } from "@/components/pairing/reconnect-button";
import { usePorts } from "@/composition/PortsProvider";
import { toHomeSummary } from "@/domain/protection";
import { findArmProblems } from "@/domain/sensors";
import { ArmAction } from "@/screens/dashboard/arm-action";
import { useArming } from "@/screens/dashboard/use-arming";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";

type ArmSectionProps = { dashboard: Dashboard; isLive: boolean };

export function ArmSection({ dashboard, isLive }: ArmSectionProps): ReactElement {
  const { haptics } = usePorts();
  const timeFormat = useTimeFormat(dashboard.home.timezone);
  const nowMs = useServerNow(SECOND_MS);
  const arming = useArming(dashboard.home);
  const [isConfirming, setIsConfirming] = useState(false);
  const problems = findArmProblems(dashboard.sensors);

  function handleToggle(armState: ArmState): void {
    if (armState === "armed" && problems.length > 0) {
      haptics.play("warning");
      setIsConfirming(true);
    } else {
      void arming.setArmState(armState);
    }
  }

  function armAnyway(): void {
    setIsConfirming(false);
    void arming.setArmState("armed");
  }

  return (
    <>
      <ArmCard
        dashboard={dashboard}
        isLive={isLive}
        isSending={arming.isSending}
        timeFormat={timeFormat}
        nowMs={nowMs}
        onToggle={handleToggle}
      >
        <ArmAction home={toHomeSummary(dashboard)} arming={arming} nowMs={nowMs} />
        {dashboard.gateway?.status === "offline" && (
          <ReconnectButton type={dashboard.gateway.type} />
        )}
      </ArmCard>
      {arming.failedRequest && <ArmFailureBanner request={arming.failedRequest} isLive={isLive} />}
      <ArmAnywaySheet
        visible={isConfirming}
        problems={problems}
        onConfirm={armAnyway}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
