import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Icon,
  type IconName,
  IconTile,
  Surface,
  type SurfaceProps,
  Text,
} from "@/design-system/atoms";
import { layout, useIsStacked } from "@/design-system/layout";
import type { ContentColor } from "@/design-system/theme";
import { RADII, SIZES, SPACING, type Tone } from "@/design-system/tokens";

export type ListRowProps = Omit<SurfaceProps, "style"> & {
  title: string;
  titleColor?: ContentColor;
  /** Short data in the monospaced face. */
  subline?: string;
  sublineColor?: ContentColor;
  /** A sentence in the text face. */
  description?: string;
  /** Omitted when large text needs its space. */
  icon?: IconName;
  /** Puts the icon on a tile of this tone. */
  iconTone?: Tone;
  /** A short trailing value, such as a time. */
  value?: string;
  /** Follows `value`; both move below the title when the text is large. */
  trailing?: ReactNode;
  /** A chevron, switch or icon button that always stays at the end. */
  accessory?: ReactNode;
};

export function ListRow({
  title,
  titleColor,
  subline,
  sublineColor = "muted",
  description,
  icon,
  iconTone,
  value,
  trailing,
  accessory,
  children,
  ...surfaceProps
}: ListRowProps): ReactElement {
  const isStacked = useIsStacked();
  const trailingContent =
    value || trailing ? (
      <View style={[styles.trailing, !isStacked && styles.inlineTrailing]}>
        {value ? (
          <Text variant="monoBold" align={isStacked ? "left" : "right"} style={layout.shrink}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
    ) : null;

  return (
    <Surface style={[styles.row, !subline && styles.singleLine]} {...surfaceProps}>
      {icon &&
        !isStacked &&
        (iconTone ? (
          <IconTile icon={icon} tone={iconTone} />
        ) : (
          <Icon name={icon} size={26} color={titleColor} />
        ))}
      <View style={layout.fill}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subline ? (
          <Text variant="mono" color={sublineColor}>
            {subline}
          </Text>
        ) : null}
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
        {isStacked && trailingContent}
        {children}
      </View>
      {!isStacked && trailingContent}
      {accessory}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.row,
  },
  singleLine: { minHeight: SIZES.control },
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  inlineTrailing: { maxWidth: "48%" },
});
