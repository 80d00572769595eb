import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Figure, Surface, Text } from "@/design-system/atoms";
import { Columns } from "@/design-system/molecules/columns";
import type { ContentColor } from "@/design-system/theme";
import { RADII, SPACING } from "@/design-system/tokens";

export type Stat = { label: string; value: string | number; unit?: string; color?: ContentColor };

type StatTilesProps = {
  stats: readonly Stat[];
  /** Raise it when a value is longer than about nine characters. */
  minTileWidth?: number;
};

const LONG_VALUE_LENGTH = 6;

export function StatTiles({ stats, minTileWidth = 106 }: StatTilesProps): ReactElement {
  const hasLongValue = stats.some(({ value }) => String(value).length > LONG_VALUE_LENGTH);
  return (
    <Columns minColumnWidth={minTileWidth}>
      {stats.map(({ label, ...figureProps }) => (
        <Surface key={label} style={styles.tile}>
          <View accessible style={styles.content}>
            <Text variant="monoLabel" color="muted">
              {label}
            </Text>
            <Figure variant={hasLongValue ? "button" : "heading"} {...figureProps} />
          </View>
        </Surface>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 12, paddingRight: SPACING.small, borderRadius: RADII.row },
  content: { gap: 2 },
});
