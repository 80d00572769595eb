import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

/** react-native-web handles Enter for every role, but Space only for buttons. */
export function getSpaceKeyProps(role: Role, onPress: () => void): object {
  if (role === "button") return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
