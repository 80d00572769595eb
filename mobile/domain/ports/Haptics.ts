export type HapticPattern = "success" | "warning" | "error";

export interface Haptics {
  play(pattern: HapticPattern): void;
}
