import { type ReactElement, type ReactNode, useState } from "react";
import { KeyboardAwareScrollView } from "@/design-system/keyboard";
import { layout } from "@/design-system/layout";
import {
  FrameLayout,
  type FrameLayoutProps,
  type RefreshProps,
  useBodyScrollProps,
} from "@/design-system/molecules/frame-layout";

export type FrameProps = FrameLayoutProps & RefreshProps & { children?: ReactNode };

/** Space below the caret for the rest of the field and its error message. */
const CARET_CLEARANCE = 52;

/** A screen with a scrolling body that keeps the focused field above the keyboard and the footer. */
export function Frame({
  onRefresh,
  refreshing,
  children,
  ...layoutProps
}: FrameProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = useBodyScrollProps({ onRefresh, refreshing });
  return (
    <FrameLayout {...layoutProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={(layoutProps.footer ? footerHeight : 0) + CARET_CLEARANCE}
        contentContainerStyle={[scrollProps.contentContainerStyle, layout.stack]}
      >
        {children}
      </KeyboardAwareScrollView>
    </FrameLayout>
  );
}
