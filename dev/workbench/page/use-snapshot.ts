import { useCallback, useEffect, useState } from "react";
import type { ActionPath, Snapshot } from "../protocol";

const POLL_INTERVAL_MS = 500;

export type RunAction = (path: ActionPath) => Promise<void>;

type SnapshotState = { snapshot: Snapshot | null; error: string | null; runAction: RunAction };

export function useSnapshot(): SnapshotState {
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  const [pollError, setPollError] = useState<string | null>(null);
  const [actionError, setActionError] = useState<string | null>(null);

  const refreshSnapshot = useCallback(async (): Promise<void> => {
    try {
      setSnapshot(await (await callApi("GET", "snapshot")).json());
      setPollError(null);
    } catch {
      setPollError("No connection. Is npm run dev still running?");
    }
  }, []);

  useEffect(() => {
    void refreshSnapshot();
    const timer = setInterval(refreshSnapshot, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshSnapshot]);

  async function runAction(path: ActionPath): Promise<void> {
    setActionError(null);
    await callApi("POST", path).catch((error: Error) => setActionError(error.message));
    await refreshSnapshot();
  }

  return { snapshot, error: pollError ?? actionError, runAction };
}

async function callApi(method: string, path: string): Promise<Response> {
  const response = await fetch(`/api/${path}`, { method });
  if (!response.ok) throw new Error((await response.json()).message);
  return response;
}
