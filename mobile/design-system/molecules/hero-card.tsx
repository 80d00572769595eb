import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Figure,
  type FigureVariant,
  type IconName,
  IconText,
  ProgressBar,
  Surface,
  type SurfaceProps,
  Text,
} from "@/design-system/atoms";
import { layout, useIsStacked, useScaledWidth } from "@/design-system/layout";
import { getBackground, getToneContentColor, usePalette } from "@/design-system/theme";
import { RADII, SPACING } from "@/design-system/tokens";

type HeroCardProps = Pick<SurfaceProps, "tone" | "striped" | "level" | "children"> & {
  label: string;
  icon?: IconName;
  value: string | number;
  unit?: string;
  /** Overrides the size of a value that is always short. */
  valueVariant?: FigureVariant;
  /** Sits opposite the value, or below it when both do not fit. */
  trailing?: ReactNode;
};

/** The main status of a screen. `children` are the lines below the value. */
export function HeroCard({
  label,
  icon,
  value,
  unit,
  valueVariant,
  trailing,
  children,
  tone,
  striped,
  level,
}: HeroCardProps): ReactElement {
  const palette = usePalette();
  // The edge of a saturated fill would cut through the text, so such a level becomes a bar.
  const barLevel = getBackground(level?.tone) === "fill" ? level : undefined;
  const scaledWidth = useScaledWidth();
  const isStacked = useIsStacked();
  const fittingVariant = trailing && !isStacked ? getSharedLineVariant(scaledWidth) : "hero";
  const labelProps = {
    variant: "label",
    color: getToneContentColor(tone ?? "quiet"),
    headingLevel: 2,
  } as const;
  const alarmStyle = tone === "red" && { borderWidth: 1.5, borderColor: palette.edge.red };
  return (
    <Surface
      style={[styles.card, alarmStyle]}
      tone={barLevel?.tone ?? tone}
      striped={striped}
      level={barLevel ? undefined : level}
    >
      <View style={layout.spread}>
        <View style={[layout.shrink, icon && styles.spaced]}>
          {icon ? (
            <IconText icon={icon} iconSize={22} {...labelProps}>
              {label}
            </IconText>
          ) : (
            <Text {...labelProps}>{label}</Text>
          )}
          <Figure
            variant={valueVariant ?? (level ? "display" : fittingVariant)}
            value={value}
            unit={unit}
          />
        </View>
        {trailing}
      </View>
      {barLevel && <ProgressBar label={label} {...barLevel} />}
      {children}
    </Surface>
  );
}

/** Shrinks the value on narrow phones, so that a longer word does not displace the control. */
function getSharedLineVariant(scaledWidth: number): FigureVariant {
  if (scaledWidth >= 384) return "hero";
  return scaledWidth >= 350 ? "figureLarge" : "figure";
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, padding: SPACING.hero, borderRadius: RADII.hero },
  spaced: { gap: SPACING.hero },
});
