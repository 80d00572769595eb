import type { User } from "@sillwatch/contract";
import type { EnumerableStorage, KeyValueStorage } from "@/domain/ports/Storage";
import { SNAPSHOT_KEY_PREFIX, STORAGE_KEYS } from "@/store/persistence/storage-keys";
import { offsetMeasured } from "@/store/slices/clock-slice";
import { type OfflineCache, snapshotsRestored } from "@/store/slices/offline-cache-slice";
import {
  type AppPreferences,
  deviceLocaleRead,
  preferencesChanged,
} from "@/store/slices/preferences-slice";
import { revocationRequested, sessionEnded, sessionStarted } from "@/store/slices/session-slice";
import type { AppThunk } from "@/store/types";

/** Loads what the previous run saved. It makes no network call wait, and never rejects. */
export function restoreState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, secureStorage, system }) => {
    const [token, tokensToRevoke, user, preferences, offsetMs, snapshots] = await Promise.all([
      readJson<string>(secureStorage, STORAGE_KEYS.token),
      readJson<string[]>(secureStorage, STORAGE_KEYS.tokensToRevoke),
      readJson<User>(storage, STORAGE_KEYS.user),
      readJson<AppPreferences>(storage, STORAGE_KEYS.preferences),
      readJson<number>(storage, STORAGE_KEYS.clockOffsetMs),
      readSnapshots(storage),
    ]);

    dispatch(deviceLocaleRead(system.getLocale()));
    if (preferences) dispatch(preferencesChanged(preferences));
    if (offsetMs) dispatch(offsetMeasured({ minMs: offsetMs, maxMs: offsetMs }));
    if (tokensToRevoke) dispatch(revocationRequested(tokensToRevoke));
    dispatch(snapshotsRestored(snapshots));

    // The iOS keychain survives a reinstall, so a token without a user is not a session.
    if (token && user) dispatch(sessionStarted({ token, user, passwordCleared: false }));
    else dispatch(sessionEnded());
  };
}

async function readSnapshots(storage: EnumerableStorage): Promise<OfflineCache> {
  const keys = await storage.getAllKeys().catch(() => []);
  const entries = await Promise.all(
    keys
      .filter((key) => key.startsWith(SNAPSHOT_KEY_PREFIX))
      .map(async (key) => [key.slice(SNAPSHOT_KEY_PREFIX.length), await readJson(storage, key)]),
  );
  return Object.fromEntries(entries);
}

/** An unreadable value counts as absent, so that damaged storage cannot block the start. */
async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
  try {
    const json = await storage.getItem(key);
    return json === null ? undefined : JSON.parse(json);
  } catch {
    console.warn(`Ignored the unreadable storage key ${key}`);
    return undefined;
  }
}
