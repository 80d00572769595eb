import type { HomeSummary } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getHomeCardView } from "@/components/homes/home-card-view";
import { Badge, Icon, IconText, layout, RADII, SPACING, Surface, Text } from "@/design-system";
import type { Protection } from "@/domain/protection";

type HomeCardProps = {
  home: HomeSummary;
  protection: Protection;
  isLive: boolean;
  onOpen: (homeId: string) => void;
};

export const HomeCard = memo(function HomeCard({
  home,
  protection,
  isLive,
  onOpen,
}: HomeCardProps): ReactElement {
  const { t } = useTranslation();
  const view = getHomeCardView(home, protection, isLive);
  return (
    <Surface
      tone={view.tone}
      striped={view.isStriped}
      onPress={() => onOpen(home.id)}
      style={[layout.row, styles.card]}
    >
      <View style={styles.content}>
        <Text variant="heading">{home.name}</Text>
        <IconText icon={view.icon} variant="bodyBold" color={view.tone === "red" ? "red" : "text"}>
          {t(view.statusKey)}
        </IconText>
        <IconText
          icon={view.gatewayIcon}
          color={home.gatewayStatus === "offline" ? "red" : "muted"}
        >
          {t(view.gatewayKey)}
        </IconText>
        {home.hasUnreviewedAlerts && protection !== "alarm" && (
          <View style={layout.wrap}>
            <Badge tone="red" icon="alert-circle" label={t("homes.unreviewedAlerts")} />
          </View>
        )}
      </View>
      <Icon name="chevron-right" size={24} />
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter, borderRadius: RADII.card },
  content: { flex: 1, gap: SPACING.tight },
});
