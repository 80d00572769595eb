export type Position = { lat: number; lon: number };

export type PositionResult =
  { status: "found"; position: Position } | { status: "denied" | "unavailable" };

export interface Locator {
  /** Asks for permission if needed. Never rejects. */
  getCurrentPosition(): Promise<PositionResult>;
  /** Resolves to an empty list when the device has no geocoder or finds no match. */
  geocode(address: string): Promise<Position[]>;
}
