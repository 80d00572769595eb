import type { ReactElement, ReactNode } from "react";
import { Provider as StoreProvider } from "react-redux";
import { PortsProvider } from "@/composition/PortsProvider";
import { PreferencesProvider } from "@/composition/PreferencesProvider";
import type { Runtime } from "@/composition/start-runtime";

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  return (
    <PortsProvider value={runtime.ports}>
      <StoreProvider store={runtime.store}>
        <PreferencesProvider>{children}</PreferencesProvider>
      </StoreProvider>
    </PortsProvider>
  );
}
