import type { Ports } from "@/domain/ports/Ports";
import { type AppStore, createStore } from "@/store/create-store";
import { subscribeToDevice } from "@/store/listeners/resync";
import { restoreState } from "@/store/persistence/restore-state";

export type Runtime = { ports: Ports; store: AppStore; stateRestored: Promise<void> };

/** Builds and starts the store, which then lives as long as the process. */
export function startRuntime(ports: Ports): Runtime {
  const store = createStore(ports);
  store.dispatch(subscribeToDevice());
  return { ports, store, stateRestored: store.dispatch(restoreState()) };
}
