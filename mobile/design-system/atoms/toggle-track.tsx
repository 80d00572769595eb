import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { Icon } from "@/design-system/atoms/icon";
import { Spinner } from "@/design-system/atoms/spinner";
import { usePalette, useStyleTransition } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";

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
  thumbContent = value && <Icon name="check" size={16} />,
}: ToggleTrackProps): ReactElement {
  const palette = usePalette();
  const transition = useStyleTransition("thumb");
  const { width, thumbSize, padding } = DIMENSIONS[size];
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
      <Animated.View style={[styles.thumb, thumbStyle, transition]}>
        {busy ? <Spinner /> : thumbContent}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill },
  thumb: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
