import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName, RADII, SPACING, Surface, Text } from "@/design-system";

type IntroCardProps = {
  icon: IconName;
  title: string;
  /** The address that the step is about. */
  email?: string;
  message: string;
};

/** Explains the step that the form below it completes. */
export function IntroCard({ icon, title, email, message }: IntroCardProps): ReactElement {
  return (
    <Surface style={styles.card}>
      <Icon name={icon} size={36} />
      <Text variant="figure" headingLevel={2}>
        {title}
      </Text>
      {email ? <Text variant="monoBold">{email}</Text> : null}
      <Text color="muted">{message}</Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, padding: SPACING.hero, borderRadius: RADII.hero },
});
