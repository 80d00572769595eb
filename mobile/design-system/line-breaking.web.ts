import { StyleSheet, type TextProps, type TextStyle } from "react-native";

/** `auto-phrase` breaks Japanese between phrases. */
const styles = StyleSheet.create({
  balanced: { textWrapStyle: "balance", wordBreak: "auto-phrase" } as TextStyle,
  paragraph: { textWrapStyle: "pretty" } as TextStyle,
});

export const LINE_BREAKING: Record<"balanced" | "paragraph", TextProps> = {
  balanced: { style: styles.balanced },
  paragraph: { style: styles.paragraph },
};
