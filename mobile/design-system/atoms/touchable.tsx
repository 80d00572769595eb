import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { getSpaceKeyProps } from "@/design-system/atoms/space-key";
import { OPACITIES, SIZES } from "@/design-system/tokens";

export type ControlState = {
  disabled?: boolean;
  /** Ignores presses but, unlike `disabled`, keeps the keyboard focus. */
  busy?: boolean;
};

type TouchableProps = Omit<PressableProps, "style" | "onPress" | "disabled"> &
  ControlState & { onPress: () => void; style?: StyleProp<ViewStyle> };

/** The base of every control: a role, the minimum target, pressed feedback and keyboard activation. */
export function Touchable({
  role = "button",
  onPress,
  disabled,
  busy,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    if (!busy && !disabled) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-busy={busy}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...getSpaceKeyProps(role, handlePress)}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.target, minHeight: SIZES.target },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
