import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { usePalette } from "@/design-system/theme";

const TILE_SIZE = 18;
const TILE_PATH = "M0 0H9L0 9ZM18 0V9L9 18H0Z";

/** Covers its parent with diagonal stripes. The parent clips the corners. */
export function Stripes(): ReactElement {
  const palette = usePalette();
  const patternId = useId();
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: palette.stripeBase, pointerEvents: "none" },
      ]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={TILE_PATH} fill={palette.fill.quiet} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
