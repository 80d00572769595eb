export type Batcher<Item> = { add(...items: Item[]): void; cancel(): void };

/** Flushes the first items at once, and later ones together at most every `intervalMs`. */
export function createBatcher<Item>(
  intervalMs: number,
  onFlush: (items: Item[]) => void,
): Batcher<Item> {
  const pendingItems: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    timer = undefined;
    if (pendingItems.length === 0) return;
    timer = setTimeout(flush, intervalMs);
    onFlush(pendingItems.splice(0));
  }

  return {
    add(...items): void {
      pendingItems.push(...items);
      if (timer === undefined) flush();
    },
    cancel(): void {
      pendingItems.length = 0;
    },
  };
}
