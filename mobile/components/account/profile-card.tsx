import type { User } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, IconText, layout, RADII, SPACING, Surface, Text } from "@/design-system";

type ProfileCardProps = { user: User; onEditName: () => void };

const LONG_NAME_LENGTH = 16;

export function ProfileCard({ user, onEditName }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Surface style={[layout.row, styles.card]}>
      <View style={styles.details}>
        <Text
          variant={user.displayName.length > LONG_NAME_LENGTH ? "button" : "figure"}
          headingLevel={2}
        >
          {user.displayName}
        </Text>
        <Text variant="mono" color="muted">
          {user.email}
        </Text>
        {user.emailVerified && <IconText icon="check-circle">{t("account.confirmed")}</IconText>}
      </View>
      <IconButton icon="pencil" label={t("account.editName")} onPress={onEditName} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.hero, borderRadius: RADII.hero },
  details: { flex: 1, gap: SPACING.tight },
});
