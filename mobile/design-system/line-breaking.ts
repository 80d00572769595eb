import type { TextProps } from "react-native";

/** `balanced` evens out the lines of a title or subline; `paragraph` only avoids a last lone word. */
export const LINE_BREAKING: Record<"balanced" | "paragraph", TextProps> = {
  balanced: { textBreakStrategy: "balanced", lineBreakStrategyIOS: "push-out" },
  paragraph: { textBreakStrategy: "highQuality", lineBreakStrategyIOS: "push-out" },
};
