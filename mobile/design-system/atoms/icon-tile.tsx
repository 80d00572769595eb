import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Surface } from "@/design-system/atoms/surface";
import { getToneContentColor } from "@/design-system/theme";
import { RADII, type Tone } from "@/design-system/tokens";

type IconTileProps = { icon: IconName; tone: Tone };

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  return (
    <Surface tone={tone} style={styles.tile}>
      <Icon name={icon} size={22} color={getToneContentColor(tone)} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
  },
});
