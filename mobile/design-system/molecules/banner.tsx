import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Icon, type IconName, Surface, Text, useAnnouncement } from "@/design-system/atoms";
import { useFontScale } from "@/design-system/font-scale";
import { layout, useIsStacked } from "@/design-system/layout";
import { getToneContentColor } from "@/design-system/theme";
import { RADII, SIZES, SPACING, type Tone } from "@/design-system/tokens";

type BannerAction = { label: string; onPress: () => void; busy?: boolean };

type BannerProps = {
  tone: Tone;
  message: string;
  /** Truncates a message of unbounded length, which `onPress` then shows in full. */
  maxMessageLines?: number;
  detail?: string;
  /** Omitted when large text needs its space. */
  icon?: IconName;
  /** Screen readers speak the message when it appears. Red banners do so by default. */
  announce?: boolean;
} & ({ onPress?: () => void; action?: never } | { action?: BannerAction; onPress?: never });

const DEFAULT_ICONS: Record<Tone, IconName> = {
  green: "check-circle",
  teal: "information",
  sand: "information",
  amber: "alert",
  red: "alert-circle",
  quiet: "information",
};

export function Banner({
  tone,
  message,
  maxMessageLines,
  detail,
  icon,
  announce,
  onPress,
  action,
}: BannerProps): ReactElement {
  const color = getToneContentColor(tone);
  const isStacked = useIsStacked();
  const fontScale = useFontScale();
  const lineLimit = maxMessageLines && Math.ceil(maxMessageLines * fontScale);
  const isAnnounced = announce ?? tone === "red";
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <Surface tone={tone} onPress={onPress} style={[styles.banner, isStacked && layout.row]}>
      {!isStacked && <Icon name={icon ?? DEFAULT_ICONS[tone]} size={22} color={color} />}
      <View style={styles.content}>
        <View role={isAnnounced ? "alert" : undefined}>
          <Text variant="control" color={color} numberOfLines={lineLimit}>
            {message}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {action && (
          <View style={styles.action}>
            <Button variant="outline" compact {...action} />
          </View>
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={22} color={color} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.gap,
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.row,
    paddingVertical: 11,
    borderRadius: RADII.row,
  },
  content: { flex: 1, alignSelf: "center", gap: SPACING.small },
  action: { alignItems: "flex-start" },
});
