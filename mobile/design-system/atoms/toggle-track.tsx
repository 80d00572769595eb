import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Spinner } from "@/design-system/atoms/spinner";
import { AnimatedView, useReducedMotion } from "@/design-system/motion";
import { usePalette } from "@/design-system/theme";
import { RADII, TRANSITIONS } from "@/design-system/tokens";

const DIMENSIONS = {
  regular: { width: 52, thumbSize: 26, padding: 3 },
  large: { width: 104, thumbSize: 52, padding: 6 },
} as const;

type ToggleTrackProps = {
  value: boolean;
  size?: keyof typeof DIMENSIONS;
  busy?: boolean;
  thumbContent?: ReactNode;
};

/** The drawing of a switch. Its parent supplies the role, the label and the press. */
export function ToggleTrack({
  value,
  size = "regular",
  busy,
  thumbContent,
}: ToggleTrackProps): ReactElement {
  const palette = usePalette();
  const transition = useReducedMotion() ? undefined : TRANSITIONS.thumb;
  const { width, thumbSize, padding } = DIMENSIONS[size];
  const content = thumbContent ?? (value && <Icon name="check" size={16} />);
  const thumbStyle = {
    width: thumbSize,
    height: thumbSize,
    backgroundColor: palette.inverse,
    transform: [{ translateX: value ? width - thumbSize - 2 * padding : 0 }],
  };
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { width, padding, backgroundColor: value ? palette.text : palette.border },
      ]}
    >
      <AnimatedView style={[styles.thumb, thumbStyle, transition]}>
        {busy ? <Spinner /> : content}
      </AnimatedView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill },
  thumb: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
