import { CHANNELS, type Channel, type EventType, type Preferences } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { NotificationGroup } from "@/components/settings/notification-view";
import { Card, SPACING, Switch, Text, useIsStacked } from "@/design-system";

type NotificationGroupCardProps = {
  group: NotificationGroup;
  preferences: Preferences;
  onChange: (channel: Channel, type: EventType, isEnabled: boolean) => void;
};

export function NotificationGroupCard({
  group,
  preferences,
  onChange,
}: NotificationGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const nameStyle = useIsStacked() ? styles.stackedName : styles.name;
  return (
    <Card accent={group.accent} style={styles.card}>
      <View style={styles.row}>
        <Text variant="label" headingLevel={2} style={nameStyle}>
          {t(`settings.notifications.groups.${group.name}`)}
        </Text>
        {CHANNELS.map((channel) => (
          <View aria-hidden key={channel} style={styles.column}>
            <Text variant="monoLabel" color="muted" maxFontSizeMultiplier={1.2}>
              {t(`members.channels.${channel}`)}
            </Text>
          </View>
        ))}
      </View>
      {group.types.map((type) => (
        <View key={type} style={styles.row}>
          <View style={nameStyle}>
            <Text variant="bodyMedium">{t(`events.types.${type}`)}</Text>
            {type === "close" && (
              <Text variant="caption" color="muted">
                {t("settings.notifications.closeHint")}
              </Text>
            )}
          </View>
          {CHANNELS.map((channel) => (
            <View key={channel} style={styles.column}>
              <Switch
                label={t("settings.notifications.switchLabel", {
                  channel: t(`members.channels.${channel}`),
                  type: t(`events.types.${type}`),
                })}
                value={preferences[channel][type]}
                onValueChange={(isEnabled) => onChange(channel, type, isEnabled)}
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 12, paddingRight: 12, paddingBottom: SPACING.gap },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  name: { flex: 1, paddingVertical: SPACING.tight },
  stackedName: { width: "100%", paddingTop: SPACING.small },
  column: { width: 62, alignItems: "center" },
});
