import { type ReactElement, type ReactNode, useContext } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { LevelFill } from "@/design-system/atoms/level-fill";
import { Stripes } from "@/design-system/atoms/stripes";
import { type ControlState, Touchable } from "@/design-system/atoms/touchable";
import { useIsStacked } from "@/design-system/layout";
import {
  BackgroundContext,
  getBackground,
  usePalette,
  useSurfaceColor,
} from "@/design-system/theme";
import { RADII, SPACING, type Tone } from "@/design-system/tokens";

type Level = { fraction: number; tone: Tone };

export type SurfaceProps = ControlState & {
  tone?: Tone;
  striped?: boolean;
  /** Fills `fraction` (0 to 1) of the surface from the left. */
  level?: Level;
  onPress?: () => void;
  /** `role` and the ARIA props apply only together with `onPress`. */
  role?: "button" | "switch" | "radio";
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
    (striped || level) && styles.clipped,
    { backgroundColor: tone ? palette.fill[tone] : surfaceColor },
    style,
  ];
  const content = (
    <BackgroundContext value={isInset ? "page" : getBackground(fillTone)}>
      {striped && <Stripes />}
      {level && <SurfaceLevel {...level} />}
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

/** Large text spans the whole surface, so the fill becomes a bar that does not cut through it. */
function SurfaceLevel({ fraction, tone }: Level): ReactElement {
  const palette = usePalette();
  if (!useIsStacked()) return <LevelFill fraction={fraction} color={palette.fill[tone]} />;
  return (
    <View style={[styles.levelBar, { backgroundColor: palette.track }]}>
      <LevelFill fraction={fraction} color={palette.edge[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: "hidden" },
  levelBar: {
    position: "absolute",
    right: SPACING.row,
    bottom: 6,
    left: SPACING.row,
    height: 4,
    overflow: "hidden",
    borderRadius: RADII.pill,
  },
});
