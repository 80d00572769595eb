import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "@/design-system/atoms";
import { useIsStacked } from "@/design-system/layout";
import { usePalette, useSurfaceColor } from "@/design-system/theme";
import { RADII, SPACING } from "@/design-system/tokens";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
  disabled?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const backgroundColor = useSurfaceColor();
  const flexDirection = useIsStacked() && options.length > 2 ? "column" : "row";
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor, flexDirection }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onValueChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette.text }]}
          >
            <Text variant="control" align="center" color={isSelected ? "inverse" : "muted"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: SPACING.tight, borderRadius: RADII.row },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.row - SPACING.tight,
  },
});
