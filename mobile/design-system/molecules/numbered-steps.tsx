import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Surface, Text } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import { SPACING } from "@/design-system/tokens";

type NumberedStepsProps = { steps: readonly string[] };

export function NumberedSteps({ steps }: NumberedStepsProps): ReactElement {
  return (
    <View role="list" style={layout.stack}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={layout.row}>
          <Surface tone="teal" style={styles.number}>
            <Text variant="chip" align="center">
              {index + 1}
            </Text>
          </Surface>
          <Text style={layout.fill}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 28,
    minHeight: 28,
    justifyContent: "center",
    paddingHorizontal: SPACING.small,
    borderRadius: 10,
  },
});
