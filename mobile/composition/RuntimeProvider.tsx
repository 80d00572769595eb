import type { ReactElement, ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { BootGate } from "@/composition/BootGate";
import { GestureRoot } from "@/composition/GestureRoot";
import { PortsProvider } from "@/composition/PortsProvider";
import { PreferencesProvider } from "@/composition/PreferencesProvider";
import type { Runtime } from "@/composition/start-runtime";
import { KeyboardProvider } from "@/design-system";

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PortsProvider value={runtime.ports}>
            <StoreProvider store={runtime.store}>
              <BootGate stateRestored={runtime.stateRestored}>
                <PreferencesProvider>{children}</PreferencesProvider>
              </BootGate>
            </StoreProvider>
          </PortsProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
