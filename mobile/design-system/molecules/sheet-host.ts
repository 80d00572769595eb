import { createContext, type ReactNode } from "react";

export type SheetHost = {
  /** False while another screen covers the sheet's screen. The sheet is then hidden. */
  isFocused: boolean;
  /** Rendered above the panel, for content that the scrim must not hide. */
  banner: ReactNode;
};

export const SheetHostContext = createContext<SheetHost>({ isFocused: true, banner: null });
