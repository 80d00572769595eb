import type { ComponentType, ReactElement } from "react";
import { ErrorBoundary } from "@/app/ErrorBoundary";
import { RootNavigator } from "@/app/root-navigator";
import { RuntimeProvider } from "@/composition/RuntimeProvider";
import { type Runtime, startRuntime } from "@/composition/start-runtime";

type RootOptions = Pick<Runtime, "ports"> & {
  /** Rendered above every screen, inside all providers. */
  Overlay?: ComponentType;
};

export function createRoot({ ports, Overlay }: RootOptions): () => ReactElement {
  const root = (
    <RuntimeProvider runtime={startRuntime(ports)}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      {Overlay && <Overlay />}
    </RuntimeProvider>
  );
  return () => root;
}
