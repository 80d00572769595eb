import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useStyleTransition } from "@/design-system/theme";

type LevelFillProps = { fraction: number; color: string; edgeColor?: string };

/** Fills `fraction` (0 to 1) of its parent from the left. */
export function LevelFill({ fraction, color, edgeColor }: LevelFillProps): ReactElement {
  const transition = useStyleTransition("fill");
  const percent = convertToPercent(fraction);
  const hasEdge = edgeColor !== undefined && percent > 0 && percent < 100;
  return (
    <Animated.View
      style={[
        styles.fill,
        { width: `${percent}%`, backgroundColor: color },
        hasEdge && { borderRightWidth: 2, borderRightColor: edgeColor },
        transition,
      ]}
    />
  );
}

export function convertToPercent(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100));
}

const styles = StyleSheet.create({ fill: { position: "absolute", top: 0, bottom: 0, left: 0 } });
