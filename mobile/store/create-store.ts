import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import type { Ports } from "@/domain/ports/Ports";
import { api } from "@/store/api/api";
import { addCachePatchListeners } from "@/store/listeners/cache-patches";
import { addHomeRemovalListeners } from "@/store/listeners/home-removal";
import { addLanguageListener } from "@/store/listeners/language";
import { addPushListeners } from "@/store/listeners/push";
import { addRealtimeListener } from "@/store/listeners/realtime";
import { addResyncListeners } from "@/store/listeners/resync";
import { addSignOutListeners } from "@/store/listeners/sign-out";
import { addSnapshotListener } from "@/store/listeners/snapshots";
import { addSaveListeners } from "@/store/persistence/save-state";
import { rootReducer } from "@/store/root-reducer";
import type { AppDispatch, RootState } from "@/store/types";

export type AppStore = Omit<Store<RootState>, "dispatch"> & { dispatch: AppDispatch };

export function createStore(ports: Ports): AppStore {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, Ports>({
    extra: ports,
  });
  addCachePatchListeners(startListening);
  addHomeRemovalListeners(startListening);
  addLanguageListener(startListening);
  addPushListeners(startListening);
  addRealtimeListener(startListening);
  addResyncListeners(startListening);
  addSaveListeners(startListening);
  addSignOutListeners(startListening);
  addSnapshotListener(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: ports } })
        .prepend(middleware)
        .concat(api.middleware),
    // The state contains the session token.
    devTools: process.env.NODE_ENV !== "production",
  });
}
