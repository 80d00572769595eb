import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import { SIZES } from "@/design-system/tokens";

type TitleHeaderProps = { title: string; action?: ReactNode };

type BackHeaderProps = TitleHeaderProps & { backLabel: string; onBack: () => void };

const LONG_TITLE_LENGTH = 20;

export function TitleHeader({ title, action }: TitleHeaderProps): ReactElement {
  return (
    <View style={[layout.row, styles.header]}>
      <Text
        variant={title.length > LONG_TITLE_LENGTH ? "heading" : "title"}
        headingLevel={1}
        style={layout.fill}
      >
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
        variant={title.length > LONG_TITLE_LENGTH ? "button" : "heading"}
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

const styles = StyleSheet.create({
  header: { minHeight: SIZES.target },
  action: { minWidth: SIZES.target },
});
