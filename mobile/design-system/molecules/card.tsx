import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Surface, type SurfaceProps, Text } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import { usePalette } from "@/design-system/theme";
import { RADII, SPACING, type Tone } from "@/design-system/tokens";

type CardProps = Pick<SurfaceProps, "tone" | "striped" | "style" | "children"> & {
  title?: string;
  /** A badge or switch opposite the title. */
  trailing?: ReactNode;
  /** Colours the left edge. */
  accent?: Tone;
};

export function Card({
  title,
  trailing,
  accent,
  style,
  children,
  ...surfaceProps
}: CardProps): ReactElement {
  const palette = usePalette();
  const accentStyle = accent && { borderLeftWidth: 5, borderColor: palette.edge[accent] };
  return (
    <Surface style={[styles.card, accentStyle, style]} {...surfaceProps}>
      {title ? (
        <View style={layout.spread}>
          <Text variant="label" headingLevel={2} style={layout.shrink}>
            {title}
          </Text>
          {trailing}
        </View>
      ) : null}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: SPACING.card, borderRadius: RADII.card },
});
