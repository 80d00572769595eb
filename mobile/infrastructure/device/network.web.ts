import type { Network } from "@/domain/ports/Network";

/** netinfo ignores `online` and `offline` in browsers that have `navigator.connection`. */
export function createNetwork(): Network {
  return {
    onChange(listener): () => void {
      const subscription = new AbortController();
      const { signal } = subscription;
      window.addEventListener("online", () => listener(true), { signal });
      window.addEventListener("offline", () => listener(false), { signal });
      return () => subscription.abort();
    },
  };
}
