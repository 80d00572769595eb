import type { ComponentType, ReactElement } from "react";
import { ErrorBoundary } from "@/app/ErrorBoundary";
import { RootNavigator } from "@/app/root-navigator";
import { UiProviders } from "@/app/UiProviders";
import { RuntimeProvider } from "@/composition/RuntimeProvider";
import { type Runtime, startRuntime } from "@/composition/start-runtime";

type RootOptions = Pick<Runtime, "ports"> & {
  /** Rendered above every screen, inside all providers. */
  Overlay?: ComponentType;
};

export function createRoot({ ports, Overlay }: RootOptions): () => ReactElement {
  const runtime = startRuntime(ports);
  const root = (
    <RuntimeProvider runtime={runtime}>
      <UiProviders stateRestored={runtime.stateRestored}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        {Overlay && <Overlay />}
      </UiProviders>
    </RuntimeProvider>
  );
  return () => root;
}
