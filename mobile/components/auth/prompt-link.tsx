import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, layout, Text } from "@/design-system";

type PromptLinkProps = { prompt: string; label: string; onPress: () => void };

export function PromptLink({ prompt, label, onPress }: PromptLinkProps): ReactElement {
  return (
    <View style={[layout.wrap, styles.line]}>
      <Text color="muted">{prompt}</Text>
      <Button variant="link" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: "center", gap: 0 } });
