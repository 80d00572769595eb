export interface Network {
  /** `isReachable` is a hint: only a call's outcome proves whether the server answers. */
  onChange(listener: (isReachable: boolean) => void): () => void;
}
