import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type SheetPanelProps = {
  /** On phones, dragging it down calls `onClose`. */
  header: ReactNode;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};
