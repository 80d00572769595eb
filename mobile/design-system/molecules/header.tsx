import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import { SIZES } from "@/design-system/tokens";
import type { TextVariant } from "@/design-system/typography";

type TitleHeaderProps = { title: string; action?: ReactNode };

type BackHeaderProps = TitleHeaderProps & { backLabel: string; onBack: () => void };

const MAX_SHORT_TITLE_WIDTH = 20;
const MAX_MEDIUM_TITLE_WIDTH = 40;

export function TitleHeader({ title, action }: TitleHeaderProps): ReactElement {
  return (
    <View style={[layout.row, styles.header]}>
      <Text variant={getTitleVariant(title)} headingLevel={1} style={layout.fill}>
        {title}
      </Text>
      {action}
    </View>
  );
}

export function BackHeader({ title, action, backLabel, onBack }: BackHeaderProps): ReactElement {
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton icon="arrow-left" label={backLabel} onPress={onBack} />
      <Text
        variant={getTitleWidth(title) > MAX_SHORT_TITLE_WIDTH ? "headerSmall" : "header"}
        headingLevel={1}
        align="center"
        style={layout.fill}
      >
        {title}
      </Text>
      <View style={[layout.row, styles.action]}>{action}</View>
    </View>
  );
}

function getTitleVariant(title: string): TextVariant {
  const width = getTitleWidth(title);
  if (width <= MAX_SHORT_TITLE_WIDTH) return "headerLarge";
  return width <= MAX_MEDIUM_TITLE_WIDTH ? "header" : "headerSmall";
}

/** Returns the width in Latin letters; a Japanese character counts as two. */
function getTitleWidth(title: string): number {
  return title.length + (title.match(/[\u3000-\u9fff]/g)?.length ?? 0);
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.target },
  action: { minWidth: SIZES.target },
});
