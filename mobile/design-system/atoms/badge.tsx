import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Surface } from "@/design-system/atoms/surface";
import { Text } from "@/design-system/atoms/text";
import { layout } from "@/design-system/layout";
import { getToneContentColor } from "@/design-system/theme";
import { RADII, SPACING, type Tone } from "@/design-system/tokens";

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "quiet", icon }: BadgeProps): ReactElement {
  const color = getToneContentColor(tone);
  return (
    <Surface tone={tone} style={styles.badge}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="monoBold" color={color} style={layout.shrink}>
        {label}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.field,
  },
});
