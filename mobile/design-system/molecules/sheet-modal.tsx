import { type ReactElement, type ReactNode, useContext } from "react";
import { Modal, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Text } from "@/design-system/atoms";
import { KeyboardAvoidingView } from "@/design-system/keyboard";
import { layout } from "@/design-system/layout";
import { SheetHostContext } from "@/design-system/molecules/sheet-host";
import { SheetPanel } from "@/design-system/molecules/sheet-panel";
import { useReducedMotion } from "@/design-system/motion";
import { BackgroundContext, useThemedStyles } from "@/design-system/theme";
import { type Palette, RADII, SIZES, SPACING } from "@/design-system/tokens";

export type SheetProps = {
  visible: boolean;
  title: string;
  closeLabel: string;
  /** Called by the close button, the scrim, Android's back button and Escape. */
  onClose: () => void;
  children?: ReactNode;
};

/** The scrim, panel and title of a sheet. Modal traps the focus and restores it on close. */
export function SheetModal({
  visible,
  title,
  closeLabel,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? "none" : "fade";
  const { isFocused, banner } = useContext(SheetHostContext);
  // Unmounting discards the content's state, so a sheet always opens fresh.
  if (!visible || !isFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      animationType={animationType}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.hero }]}
      >
        <View style={[layout.column, styles.banner]}>{banner}</View>
        <BackgroundContext value="page">
          <SheetPanel
            onClose={onClose}
            style={[styles.panel, { paddingBottom: insets.bottom }]}
            header={
              <View style={[layout.row, styles.header]}>
                <Text variant="heading" headingLevel={1} numberOfLines={3} style={layout.fill}>
                  {title}
                </Text>
                <IconButton icon="close" label={closeLabel} onPress={onClose} />
              </View>
            }
          >
            {children}
          </SheetPanel>
        </BackgroundContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function createStyles(
  palette: Palette,
): Record<"scrim" | "container" | "banner" | "panel" | "header", ViewStyle> {
  return StyleSheet.create({
    scrim: { backgroundColor: palette.scrim },
    container: {
      flex: 1,
      alignItems: "center",
      justifyContent: "flex-end",
      pointerEvents: "box-none",
    },
    banner: { gap: SPACING.gap, paddingBottom: SPACING.gap, pointerEvents: "box-none" },
    panel: {
      flexShrink: 1,
      width: "100%",
      maxWidth: SIZES.column,
      borderTopLeftRadius: RADII.hero,
      borderTopRightRadius: RADII.hero,
      borderTopWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.page,
    },
    header: { padding: SPACING.gutter, paddingBottom: SPACING.small },
  });
}
