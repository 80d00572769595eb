import type { Role } from "react-native";

/** Android and iOS already activate every focused control with Space. */
export function getSpaceKeyProps(_role: Role, _onPress: () => void): object {
  return {};
}
