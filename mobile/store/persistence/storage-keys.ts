export const STORAGE_KEYS = {
  token: "sillwatch.token",
  tokensToRevoke: "sillwatch.tokensToRevoke",
  user: "sillwatch.user",
  preferences: "sillwatch.preferences",
  clockOffsetMs: "sillwatch.clockOffsetMs",
} as const;

/** Each snapshot has its own key, because Android cannot read a value above 2 MB. */
export const SNAPSHOT_KEY_PREFIX = "sillwatch.snapshot.v1/";
