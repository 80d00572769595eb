import { MINUTE_MS } from "@sillwatch/contract";
import { LRUCache } from "lru-cache";
import { type Logger, type LoggerOptions, levels, pino } from "pino";
import { serializeError } from "./error-text";

const MAX_TRACKED_MESSAGE_COUNT = 500;

/** Logs JSON lines to standard output. Pass an error as `err`, beside a message of your own. */
export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError }, hooks: createRepeatFilter() });
}

/** Writes each warning or error at most once a minute, with the count of repeats left out. */
function createRepeatFilter(): LoggerOptions["hooks"] {
  const repeats = new LRUCache<string, { loggedAt: number; suppressedCount: number }>({
    max: MAX_TRACKED_MESSAGE_COUNT,
  });
  return {
    logMethod(args, writeLine, level) {
      if (level !== levels.values.warn && level !== levels.values.error) {
        return writeLine.apply(this, args);
      }
      const message = String(args.find((argument) => typeof argument === "string"));
      const previous = repeats.get(message);
      const now = performance.now();
      if (previous && now - previous.loggedAt < MINUTE_MS) {
        previous.suppressedCount += 1;
        return;
      }
      repeats.set(message, { loggedAt: now, suppressedCount: 0 });
      const suppressedCount = previous?.suppressedCount;
      writeLine.apply(suppressedCount ? this.child({ suppressedCount }) : this, args);
    },
  };
}
