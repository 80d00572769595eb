import type { Channel } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ListRow, SPACING } from "@/design-system";

type ChannelRowProps = {
  channel: Channel;
  isReady: boolean;
  /** Where alerts go when `isReady`, and otherwise why they cannot. */
  message: string;
  action?: { label: string; onPress: () => void };
};

const ICONS = {
  push: { ready: "bell-check", blocked: "bell-off" },
  mail: { ready: "email-check", blocked: "email-off" },
} as const;

export function ChannelRow({ channel, isReady, message, action }: ChannelRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      striped={!isReady}
      icon={ICONS[channel][isReady ? "ready" : "blocked"]}
      iconTone={isReady ? "quiet" : "amber"}
      title={t(`members.channels.${channel}`)}
      subline={isReady ? message : undefined}
      description={isReady ? undefined : message}
    >
      {action && (
        <View style={styles.action}>
          <Button compact variant="outline" {...action} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: "flex-start", paddingTop: SPACING.small, paddingBottom: SPACING.tight },
});
