import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  Columns,
  Icon,
  Logo,
  layout,
  RADII,
  SPACING,
  Surface,
  Text,
  useFontScale,
} from "@/design-system";

const FEATURES = [
  { name: "security", icon: "shield-check", tone: "green" },
  { name: "watchOver", icon: "human-cane", tone: "sand" },
  { name: "weather", icon: "weather-pouring", tone: "teal" },
] as const;

/** On a smaller screen the tiles would push the form out of view. */
const MIN_SIZE_FOR_TILES = { width: 360, height: 780 };
const MIN_NAME_WIDTH = 200;

export function BrandHero(): ReactElement {
  const { t } = useTranslation();
  const flexBasis = MIN_NAME_WIDTH * useFontScale();
  return (
    <View style={[layout.row, styles.brand]}>
      <Logo size={64} />
      <View style={[styles.name, { flexBasis }]}>
        <Text variant="figureLarge" headingLevel={1}>
          {t("common.appName")}
        </Text>
        <Text variant="bodyMedium" color="muted">
          {t("auth.tagline")}
        </Text>
      </View>
    </View>
  );
}

export function FeatureTiles(): ReactElement | null {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasRoom =
    width / fontScale >= MIN_SIZE_FOR_TILES.width &&
    height / fontScale >= MIN_SIZE_FOR_TILES.height;
  if (!hasRoom) return null;

  return (
    <Columns minColumnWidth={96}>
      {FEATURES.map(({ name, icon, tone }) => (
        <Surface key={name} tone={tone} style={styles.tile}>
          <Icon name={icon} size={34} />
          <Text variant="chip">{t(`auth.features.${name}`)}</Text>
        </Surface>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  brand: { flexWrap: "wrap", gap: SPACING.row, paddingVertical: SPACING.row },
  name: { flexGrow: 1, flexShrink: 1 },
  tile: {
    flexGrow: 1,
    gap: SPACING.hero,
    padding: 12,
    paddingTop: SPACING.row,
    borderRadius: RADII.card,
  },
});
