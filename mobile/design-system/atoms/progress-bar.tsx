import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { convertToPercent, LevelFill } from "@/design-system/atoms/level-fill";
import { useContentColor, usePalette } from "@/design-system/theme";
import { RADII, type Tone } from "@/design-system/tokens";

type ProgressBarProps = { label: string; fraction: number; tone?: Tone };

export function ProgressBar({ label, fraction, tone = "green" }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const color = useContentColor(tone);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(convertToPercent(fraction))}
      style={[styles.track, { backgroundColor: palette.track }]}
    >
      <LevelFill fraction={fraction} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: "hidden", borderRadius: RADII.pill },
});
