import type { KeyValueStorage } from "@/domain/ports/Storage";
import { SNAPSHOT_KEY_PREFIX, STORAGE_KEYS } from "@/store/persistence/storage-keys";
import { selectServerOffsetMs } from "@/store/slices/clock-slice";
import { type OfflineCache, snapshotsRestored } from "@/store/slices/offline-cache-slice";
import { selectPreferences } from "@/store/slices/preferences-slice";
import { selectToken, selectUser } from "@/store/slices/session-slice";
import type { RootState, StartListening } from "@/store/types";

export function addSaveListeners(startListening: StartListening): void {
  function saveOnChange(
    portName: "storage" | "secureStorage",
    key: string,
    selectValue: (state: RootState) => unknown,
  ): void {
    startListening({
      predicate: (_action, state, previousState) =>
        selectValue(state) !== selectValue(previousState),
      effect: (_action, { getState, extra: ports }) =>
        writeJson(ports[portName], key, selectValue(getState())),
    });
  }

  saveOnChange("secureStorage", STORAGE_KEYS.token, selectToken);
  saveOnChange(
    "secureStorage",
    STORAGE_KEYS.tokensToRevoke,
    ({ session }) => session.tokensToRevoke,
  );
  saveOnChange("storage", STORAGE_KEYS.user, selectUser);
  saveOnChange("storage", STORAGE_KEYS.preferences, selectPreferences);
  saveOnChange("storage", STORAGE_KEYS.clockOffsetMs, selectServerOffsetMs);

  startListening({
    predicate: (action, state, previousState) =>
      state.offlineCache !== previousState.offlineCache && !snapshotsRestored.match(action),
    effect: async (_action, { getState, getOriginalState, extra: { storage } }) => {
      const previousCache = getOriginalState().offlineCache;
      const cache = getState().offlineCache;
      const keys = Object.keys({ ...previousCache, ...cache }) as (keyof OfflineCache)[];
      await Promise.all(
        keys
          .filter((key) => cache[key] !== previousCache[key])
          .map((key) => writeJson(storage, SNAPSHOT_KEY_PREFIX + key, cache[key])),
      );
    },
  });
}

function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  if (value === null || value === undefined) return storage.removeItem(key);
  return storage.setItem(key, JSON.stringify(value));
}
