import type { Home } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  layout,
  RADII,
  SPACING,
  Surface,
  Text,
  useAnnouncement,
  useIsStacked,
} from "@/design-system";
import { getRunningDelay } from "@/domain/protection";
import { joinTexts } from "@/i18n/keys";
import { formatCountdown } from "@/i18n/TimeFormat";
import { useWrite } from "@/screens/hooks/use-write";
import { useDisarmMutation } from "@/store/api/homes-api";

export function EntryDelayBar({ home, nowMs }: { home: Home; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const disarm = useWrite(useDisarmMutation());
  const isStacked = useIsStacked();
  const title = t("alert.bar.entryDelay");
  useAnnouncement(joinTexts(t, [title, home.name]));

  return (
    <Surface tone="amber" style={[layout.spread, styles.bar]}>
      <View role="alert" style={isStacked ? styles.fullWidth : layout.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="monoBold" numberOfLines={1}>
          {home.name}
        </Text>
      </View>
      <Text role="timer" variant="code">
        {formatCountdown(getRunningDelay(home, nowMs)?.remainingMs ?? 0)}
      </Text>
      <Button
        compact
        label={t("dashboard.arm.disarm")}
        busy={disarm.isPending}
        onPress={() => disarm.run({ homeId: home.id })}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 6, paddingLeft: SPACING.row, borderRadius: RADII.row },
  fullWidth: { width: "100%" },
});
