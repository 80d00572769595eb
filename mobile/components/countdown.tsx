import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout, ProgressBar, SPACING, Text, type TextVariant, type Tone } from "@/design-system";
import { formatCountdown } from "@/i18n/TimeFormat";

type CountdownProps = {
  label: string;
  labelVariant?: TextVariant;
  remainingMs: number;
  totalMs: number;
  tone?: Tone;
};

export function Countdown({
  label,
  labelVariant = "mono",
  remainingMs,
  totalMs,
  tone,
}: CountdownProps): ReactElement {
  return (
    <View style={styles.countdown}>
      <View accessible role="timer" style={layout.spread}>
        <Text variant={labelVariant} style={layout.shrink}>
          {label}
        </Text>
        <Text variant="countdown">{formatCountdown(remainingMs)}</Text>
      </View>
      <ProgressBar label={label} fraction={remainingMs / Math.max(totalMs, 1)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: SPACING.tight, paddingBottom: SPACING.tight },
});
