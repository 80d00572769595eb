import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import { usePalette, useSurfaceColor } from "@/design-system/theme";
import { SPACING } from "@/design-system/tokens";

/** A null level leaves the cell blank, for example for an hour in the future. */
export type HeatGridCell = { key: string | number; level: 0 | 1 | 2 | null };

export type HeatGridRow = { label: string; cells: readonly HeatGridCell[] };

type HeatGridProps = {
  /** The text alternative for the whole chart. */
  label: string;
  rows: readonly HeatGridRow[];
  /** Spread evenly below the cells. */
  axisLabels: readonly string[];
};

export function HeatGrid({ label, rows, axisLabels }: HeatGridProps): ReactElement {
  const palette = usePalette();
  const levelColors = [useSurfaceColor(), palette.fill.sand, palette.edge.sand];
  return (
    <View accessible role="img" aria-label={label} style={styles.grid}>
      <View>
        {rows.map((row) => (
          <Text key={row.label} variant="mono" color="muted" style={styles.rowLabel}>
            {row.label}
          </Text>
        ))}
        {/* An empty line of text reserves the height of the axis at any text scale. */}
        <Text variant="mono">{"\u00a0"}</Text>
      </View>
      <View style={layout.fill}>
        {rows.map((row) => (
          <View key={row.label} style={styles.row}>
            {row.cells.map(({ key, level }) => (
              <View
                key={key}
                style={[styles.cell, level !== null && { backgroundColor: levelColors[level] }]}
              />
            ))}
          </View>
        ))}
        <View style={styles.axis}>
          {axisLabels.map((axisLabel) => (
            <Text key={axisLabel} variant="mono" color="muted">
              {axisLabel}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", gap: SPACING.gap },
  rowLabel: { paddingVertical: 3 },
  row: { flex: 1, flexDirection: "row", gap: 2, paddingVertical: 2 },
  cell: { flex: 1, borderRadius: 4 },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
