import { type ReactNode, useEffect, useState } from "react";
import { usePorts } from "@/composition/PortsProvider";
import { useAppFonts } from "@/design-system";

type BootGateProps = { stateRestored: Promise<void>; children: ReactNode };

/** Keeps the splash screen until the fonts and the saved state are loaded. It waits for no call. */
export function BootGate({ stateRestored, children }: BootGateProps): ReactNode {
  const { system } = usePorts();
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = useAppFonts() && isStateRestored;

  useEffect(() => {
    void stateRestored.then(() => setIsStateRestored(true));
  }, [stateRestored]);

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  return isReady ? children : null;
}
