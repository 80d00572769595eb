import { type ReactNode, useEffect, useState } from "react";
import { usePorts } from "@/composition/PortsProvider";

type BootGateProps = { areFontsLoaded: boolean; stateRestored: Promise<void>; children: ReactNode };

/** Keeps the splash screen until the fonts and the saved state are loaded. It waits for no call. */
export function BootGate({ areFontsLoaded, stateRestored, children }: BootGateProps): ReactNode {
  const { system } = usePorts();
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = areFontsLoaded && isStateRestored;

  useEffect(() => {
    void stateRestored.then(() => setIsStateRestored(true));
  }, [stateRestored]);

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  return isReady ? children : null;
}
