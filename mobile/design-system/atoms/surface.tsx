import { type ReactElement, type ReactNode, useContext } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { LevelFill } from "@/design-system/atoms/level-fill";
import { Stripes } from "@/design-system/atoms/stripes";
import { type ControlState, Touchable } from "@/design-system/atoms/touchable";
import {
  BackgroundContext,
  getBackground,
  usePalette,
  useSurfaceColor,
} from "@/design-system/theme";
import type { Tone } from "@/design-system/tokens";

export type SurfaceProps = ControlState & {
  tone?: Tone;
  striped?: boolean;
  /** Fills `fraction` (0 to 1) of the surface from the left. */
  level?: { fraction: number; tone: Tone; hasEdge?: boolean };
  onPress?: () => void;
  /** `role` and the ARIA props apply only together with `onPress`. */
  role?: "button" | "switch" | "radio" | "checkbox";
  "aria-label"?: string;
  "aria-checked"?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The background of cards and rows. It tells nested text and controls which colours to use. */
export function Surface({
  tone,
  striped,
  level,
  onPress,
  style,
  children,
  ...controlProps
}: SurfaceProps): ReactElement {
  const palette = usePalette();
  const surfaceColor = useSurfaceColor();
  const fillTone = tone ?? level?.tone;
  const isInset = useContext(BackgroundContext) === "card" && fillTone === undefined;
  const surfaceStyle = [
    styles.surface,
    { backgroundColor: tone ? palette.fill[tone] : surfaceColor },
    style,
  ];
  const content = (
    <BackgroundContext value={isInset ? "page" : getBackground(fillTone)}>
      {striped && <Stripes />}
      {level && (
        <LevelFill
          fraction={level.fraction}
          color={palette.fill[level.tone]}
          edgeColor={level.hasEdge ? palette.divider : undefined}
        />
      )}
      {children}
    </BackgroundContext>
  );

  if (!onPress) return <View style={surfaceStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={surfaceStyle} {...controlProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ surface: { overflow: "hidden" } });
