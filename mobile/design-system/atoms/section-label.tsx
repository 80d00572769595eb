import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/design-system/atoms/text";
import { SPACING } from "@/design-system/tokens";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" color="muted" headingLevel={2} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACING.small, paddingHorizontal: 2 } });
