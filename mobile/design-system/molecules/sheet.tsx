import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { layout } from "@/design-system/layout";
import { SheetModal, type SheetProps } from "@/design-system/molecules/sheet-modal";

/** A bottom sheet with a scrolling body. Never nest sheets: iOS freezes when two close together. */
export function Sheet({ children, ...modalProps }: SheetProps): ReactElement {
  return (
    <SheetModal {...modalProps}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.scrollContent, layout.stack]}
      >
        {children}
      </ScrollView>
    </SheetModal>
  );
}
