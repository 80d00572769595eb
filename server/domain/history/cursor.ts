import { UUID_PATTERN } from "@sillwatch/contract";
import { InvalidInputError } from "../RefusalError";
import type { EpochMs } from "../time";

/** The sort key of the last event of a page. It stays valid after that event is deleted. */
export type Cursor = { occurredAt: EpochMs; id: string };

const CURSOR_PATTERN = /^(\d{1,15})_(.+)$/;

export function formatCursor({ occurredAt, id }: Cursor): string {
  return `${occurredAt}_${id}`;
}

export function parseCursor(text: string): Cursor {
  const [, occurredAt, id = ""] = CURSOR_PATTERN.exec(text) ?? [];
  if (!UUID_PATTERN.test(id)) throw new InvalidInputError("invalidValue", "cursor");
  return { occurredAt: Number(occurredAt), id };
}
