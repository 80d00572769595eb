import { type ChildProcess, fork } from "node:child_process";
import { extname } from "node:path";
import type { Place } from "@sillwatch/contract";
import type { PlaceQuery } from "./Gazetteer";

type PendingSearch = { resolve(places: Place[]): void; reject(error: Error): void };

/** `.ts` in the source, and `.js` in the bundle, which has this entry point beside `main.js`. */
const EXTENSION = extname(import.meta.url);
const ENTRY_URL = new URL(`place-search-main${EXTENSION}`, import.meta.url);
const LOADER_OPTIONS = EXTENSION === ".ts" ? ["--import", "tsx"] : [];

/**
 * Searches in a child process that starts on demand and ends after `idleTimeoutMs` without a
 * search. Loading the towns here would block alarms for a second and double the server's memory.
 */
export class PlaceSearchProcess {
  #child: ChildProcess | null = null;
  #idleTimer: NodeJS.Timeout | undefined;
  /** The child answers in order of arrival. */
  readonly #pendingSearches: PendingSearch[] = [];

  constructor(private readonly idleTimeoutMs: number) {}

  /** Undefined while no process runs. */
  get pid(): number | undefined {
    return this.#child?.pid;
  }

  findPlaces(query: PlaceQuery): Promise<Place[]> {
    clearTimeout(this.#idleTimer);
    return new Promise((resolve, reject) => {
      this.#child ??= this.#startChild();
      this.#child.send(query);
      this.#pendingSearches.push({ resolve, reject });
    });
  }

  #startChild(): ChildProcess {
    const child = fork(ENTRY_URL, {
      cwd: new URL(".", ENTRY_URL),
      execArgv: LOADER_OPTIONS,
    });
    child.on("message", (places: Place[]) => this.#resolveSearch(places));
    child.on("error", (error) => this.#stopChild(child, error));
    child.on("exit", (code, signal) => {
      this.#stopChild(child, new Error(`The place search process exited with ${signal ?? code}`));
    });
    // The child must not keep a closed server's process alive.
    child.unref();
    child.channel?.unref();
    return child;
  }

  #resolveSearch(places: Place[]): void {
    this.#pendingSearches.shift()?.resolve(places);
    if (this.#pendingSearches.length > 0) return;
    this.#idleTimer = setTimeout(() => {
      this.#child?.kill();
      this.#child = null;
    }, this.idleTimeoutMs).unref();
  }

  #stopChild(child: ChildProcess, error: Error): void {
    if (child !== this.#child) return;
    this.#child = null;
    child.kill();
    for (const { reject } of this.#pendingSearches.splice(0)) reject(error);
  }
}
