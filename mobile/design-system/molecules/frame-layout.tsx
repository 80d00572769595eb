import { type ReactElement, type ReactNode, useContext } from "react";
import {
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardStickyView, useKeyboardHeight } from "@/design-system/keyboard";
import { layout } from "@/design-system/layout";
import { getInertProps } from "@/design-system/molecules/inert";
import { SheetHostContext } from "@/design-system/molecules/sheet-host";
import { usePalette } from "@/design-system/theme";
import { SPACING } from "@/design-system/tokens";

export type FrameLayoutProps = {
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. Put the main action first. */
  footer?: ReactNode;
  /** Omits the bottom safe-area inset, which the tab bar already covers. */
  hasTabBar?: boolean;
};

export type RefreshProps = Partial<Pick<RefreshControlProps, "onRefresh" | "refreshing">>;

type FooterProps = { children: ReactNode; onFooterHeightChange?: (height: number) => void };

/** A taller footer scrolls, so that large text and the keyboard never hide the whole body. */
const MAX_FOOTER_HEIGHT_RATIOS = { keyboardOpen: 0.42, keyboardClosed: 0.62 };

export function FrameLayout({
  header,
  footer,
  hasTabBar,
  onFooterHeightChange,
  children,
}: FrameLayoutProps & FooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isFocused } = useContext(SheetHostContext);
  const pageStyle = {
    backgroundColor: usePalette().page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[layout.fill, pageStyle]} {...getInertProps(!isFocused)}>
      <View style={[layout.column, styles.header]}>{header}</View>
      {children}
      {footer ? <Footer onFooterHeightChange={onFooterHeightChange}>{footer}</Footer> : null}
    </View>
  );
}

/** Returns the props that the scrolling body and the list body share. */
export function useBodyScrollProps({
  onRefresh,
  refreshing = false,
}: RefreshProps): ScrollViewProps {
  const palette = usePalette();
  return {
    // Keyboard users must be able to scroll a body that holds no control.
    tabIndex: 0,
    keyboardShouldPersistTaps: "handled",
    style: layout.fill,
    contentContainerStyle: [layout.column, layout.scrollContent],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        tintColor={palette.text}
        colors={[palette.text]}
        progressBackgroundColor={palette.card}
      />
    ),
  };
}

function Footer({ onFooterHeightChange, children }: FooterProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeightRatio =
    MAX_FOOTER_HEIGHT_RATIOS[keyboardHeight > 0 ? "keyboardOpen" : "keyboardClosed"];
  const maxHeight = (useWindowDimensions().height - keyboardHeight) * maxHeightRatio;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
        style={{ maxHeight, backgroundColor: palette.page }}
        contentContainerStyle={[layout.column, styles.footer]}
      >
        {children}
      </ScrollView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingTop: SPACING.row, paddingBottom: SPACING.small },
  footer: { gap: SPACING.gap, paddingTop: SPACING.gap, paddingBottom: SPACING.row },
});
