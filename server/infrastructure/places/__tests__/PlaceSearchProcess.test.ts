import { describe, expect, it } from "vitest";
import { PlaceSearchProcess } from "../PlaceSearchProcess";

const IDLE_TIMEOUT_MS = 10;

function isProcessRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

describe("PlaceSearchProcess", { timeout: 30_000 }, () => {
  it("ends its process when idle", async () => {
    const searchProcess = new PlaceSearchProcess(IDLE_TIMEOUT_MS);
    await searchProcess.findPlaces("Paris");
    const { pid } = searchProcess;

    expect(isProcessRunning(pid)).toBe(true);
    await expect.poll(() => isProcessRunning(pid), { timeout: 10_000 }).toBe(false);
  });

  it("fails the pending search when its process dies, and starts another for the next", async () => {
    const searchProcess = new PlaceSearchProcess(IDLE_TIMEOUT_MS);
    const pendingSearch = searchProcess.findPlaces("Paris");

    process.kill(searchProcess.pid, "SIGKILL");

    await expect(pendingSearch).rejects.toThrow();
    expect((await searchProcess.findPlaces("Tokyo"))[0]).toMatchObject({ name: "Tokyo" });
  });
});
