import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Icon,
  layout,
  RADII,
  SPACING,
  Text,
  Touchable,
  useAnnouncement,
  usePalette,
} from "@/design-system";
import { joinTexts } from "@/i18n/keys";

type SirenBarProps = { homeName: string; otherHomeCount: number; onPress: () => void };

export function SirenBar({ homeName, otherHomeCount, onPress }: SirenBarProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().alarm;
  const title = t("alert.status.sounding");
  useAnnouncement(joinTexts(t, [title, homeName]));

  return (
    <View role="alert">
      <Touchable onPress={onPress} style={[layout.row, styles.bar, { backgroundColor }]}>
        <Icon name="bell-ring" color="onAlarm" />
        <View style={layout.fill}>
          <Text variant="strong" color="onAlarm">
            {title}
          </Text>
          <Text variant="monoBold" color="onAlarm" numberOfLines={1}>
            {homeName}
          </Text>
          {otherHomeCount > 0 && (
            <Text variant="monoBold" color="onAlarm">
              {t("alert.bar.moreHomes", { count: otherHomeCount })}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={22} color="onAlarm" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.row, paddingVertical: SPACING.small, borderRadius: RADII.row },
});
