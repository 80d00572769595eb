import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Spinner } from "@/design-system/atoms/spinner";
import { type ControlState, Touchable } from "@/design-system/atoms/touchable";
import { type ContentColor, useSurfaceColor } from "@/design-system/theme";
import { RADII } from "@/design-system/tokens";

type IconButtonProps = ControlState & {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ContentColor;
};

export function IconButton({ icon, label, color, ...controlProps }: IconButtonProps): ReactElement {
  const backgroundColor = useSurfaceColor();
  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }]} {...controlProps}>
      {controlProps.busy ? <Spinner /> : <Icon name={icon} size={22} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
