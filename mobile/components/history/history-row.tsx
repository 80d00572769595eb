import { type HomeEvent, isAlert } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { EventRow } from "@/components/events/event-row";
import { layout, RADII, SectionLabel, SIZES, Surface } from "@/design-system";
import type { HistorySlot } from "@/domain/history-slots";
import type { TimeFormat } from "@/i18n/TimeFormat";

type HistoryRowProps = {
  slot: HistorySlot;
  /** Undefined while the event's page is out of the cache. */
  event: HomeEvent | undefined;
  nowMs: number;
  /** Measured heights by event id, so that a row without its event takes the same space. */
  rowHeights: Map<string, number>;
  userId: string | undefined;
  timeFormat: TimeFormat;
  onOpenAlert: (event: HomeEvent) => void;
};

export const HistoryRow = memo(function HistoryRow({
  slot,
  event,
  nowMs,
  rowHeights,
  userId,
  timeFormat,
  onOpenAlert,
}: HistoryRowProps): ReactElement {
  function recordHeight({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    // A hidden tab measures zero in a browser.
    if (height > 0) rowHeights.set(slot.id, height);
  }

  const placeholderHeight = event ? undefined : rowHeights.get(slot.id);
  return (
    <View style={[layout.stack, { height: placeholderHeight }]} onLayout={recordHeight}>
      {slot.isFirstOfDay && <SectionLabel>{timeFormat.formatDay(slot.date, nowMs)}</SectionLabel>}
      {event ? (
        <EventRow
          event={event}
          userId={userId}
          timeFormat={timeFormat}
          onPress={isAlert(event) ? onOpenAlert : undefined}
        />
      ) : (
        <Surface style={styles.placeholder} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, minHeight: SIZES.row, borderRadius: RADII.row },
});
