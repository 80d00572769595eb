import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { convertToPercent, LevelFill } from "@/design-system/atoms";
import { usePalette, useThemedStyles } from "@/design-system/theme";
import { type Palette, RADII, SIZES } from "@/design-system/tokens";

type SliderTrackProps = { thumbFraction: number; fillFraction: number };

export const THUMB_SIZE = 30;

/** Drawn below the transparent native slider, whose fill cannot differ from its thumb. */
export function SliderTrack({ thumbFraction, fillFraction }: SliderTrackProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        <LevelFill fraction={fillFraction} color={palette.edge.green} />
      </View>
      <View style={[styles.thumb, { left: `${convertToPercent(thumbFraction)}%` }]} />
    </View>
  );
}

function createStyles(palette: Palette): Record<"container" | "track" | "thumb", ViewStyle> {
  return StyleSheet.create({
    container: {
      position: "absolute",
      left: THUMB_SIZE / 2,
      right: THUMB_SIZE / 2,
      height: SIZES.target,
      justifyContent: "center",
      pointerEvents: "none",
    },
    track: {
      height: 8,
      overflow: "hidden",
      borderRadius: RADII.pill,
      backgroundColor: palette.track,
    },
    thumb: {
      position: "absolute",
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      marginLeft: -THUMB_SIZE / 2,
      borderRadius: RADII.pill,
      backgroundColor: palette.text,
    },
  });
}
