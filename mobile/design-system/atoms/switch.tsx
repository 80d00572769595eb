import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { ToggleTrack } from "@/design-system/atoms/toggle-track";
import { type ControlState, Touchable } from "@/design-system/atoms/touchable";
import { RADII } from "@/design-system/tokens";

export type SwitchValueProps = ControlState & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

type SwitchProps = SwitchValueProps & {
  label: string;
  /** `large` is a screen's main toggle, with `icon` on its thumb. */
  size?: "regular" | "large";
  icon?: IconName;
};

export function Switch({
  label,
  value,
  onValueChange,
  size,
  icon,
  ...controlProps
}: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
      {...controlProps}
    >
      <ToggleTrack
        value={value}
        size={size}
        busy={controlProps.busy}
        thumbContent={icon && <Icon name={icon} size={26} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", borderRadius: RADII.pill },
});
