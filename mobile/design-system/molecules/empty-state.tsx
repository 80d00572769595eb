import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName, Surface, Text } from "@/design-system/atoms";
import { RADII, SPACING } from "@/design-system/tokens";

type EmptyStateProps = { icon: IconName; title: string; message?: string; children?: ReactNode };

/** A striped card in the upper part of the free space. `children` are its actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.topSpacer} />
      <Surface striped style={styles.card}>
        <Icon name={icon} size={48} />
        <Text variant="title" headingLevel={2}>
          {title}
        </Text>
        {message ? <Text color="muted">{message}</Text> : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </Surface>
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  actions: { gap: SPACING.gap, paddingTop: SPACING.small },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 3 },
  card: { gap: SPACING.gap, paddingHorizontal: 22, paddingVertical: 28, borderRadius: RADII.hero },
});
