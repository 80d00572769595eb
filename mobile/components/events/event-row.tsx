import type { HomeEvent } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getEventView } from "@/components/events/event-view";
import { ListRow } from "@/design-system";
import { joinTexts } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type EventRowProps = {
  event: HomeEvent;
  /** The signed-in user's id. */
  userId: string | undefined;
  timeFormat: TimeFormat;
  showsSeconds?: boolean;
  onPress?: (event: HomeEvent) => void;
};

export const EventRow = memo(function EventRow({
  event,
  userId,
  timeFormat,
  showsSeconds,
  onPress,
}: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const view = getEventView(event, userId, timeFormat);
  return (
    <ListRow
      icon={view.icon}
      iconTone={view.tone}
      title={joinTexts(t, view.title)}
      subline={joinTexts(t, view.subline)}
      value={timeFormat.formatTime(event.occurredAt, { seconds: showsSeconds })}
      onPress={onPress && (() => onPress(event))}
    />
  );
});
