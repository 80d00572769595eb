import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/design-system/atoms/icon";
import { Text } from "@/design-system/atoms/text";
import { Touchable } from "@/design-system/atoms/touchable";
import { layout } from "@/design-system/layout";
import { usePalette, useSurfaceColor } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";

type FilterChipProps = {
  label: string;
  onPress: () => void;
  /** Inverts the chip. Its label should then name the applied value. */
  active?: boolean;
  "aria-label"?: string;
};

export function FilterChip({ label, active, ...controlProps }: FilterChipProps): ReactElement {
  const palette = usePalette();
  const surfaceColor = useSurfaceColor();
  const color = active ? "inverse" : "text";
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.chip,
        !active && styles.withIcon,
        { backgroundColor: active ? palette.text : surfaceColor },
      ]}
      {...controlProps}
    >
      <Text variant="chip" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
      {!active && <Icon name="menu-down" size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
  withIcon: { paddingRight: 5 },
});
