/** Browsers announce the caller's `alert` or `status` region themselves. */
export function useAnnouncement(_message: string | undefined): void {}
