import type { Home } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Columns } from "@/design-system";
import { addDays } from "@/domain/calendar";
import { isFuture } from "@/domain/protection";
import type { TimeFormat } from "@/i18n/TimeFormat";
import { useWrite } from "@/screens/hooks/use-write";
import { PauseSheet } from "@/screens/watch-over/pause-sheet";
import { useResumeWatchOverMutation } from "@/store/api/homes-api";

type PauseControlsProps = { home: Home; timeFormat: TimeFormat; nowMs: number };

export function PauseControls({ home, timeFormat, nowMs }: PauseControlsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const resume = useWrite(useResumeWatchOverMutation());
  const openSheet = (): void => setIsSheetOpen(true);
  const pausedUntil = home.watchOverPausedUntil;
  const isPaused = pausedUntil !== null && isFuture(pausedUntil, nowMs);

  return (
    <>
      {isPaused ? (
        <Columns>
          <Button
            label={t("watchOver.pause.resume")}
            busy={resume.isPending}
            onPress={() => resume.run({ homeId: home.id })}
          />
          <Button variant="outline" label={t("watchOver.pause.change")} onPress={openSheet} />
        </Columns>
      ) : (
        <Button
          variant="outline"
          icon="bag-suitcase"
          label={t("watchOver.pause.action")}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <PauseSheet
          homeId={home.id}
          today={timeFormat.toLocalDate(nowMs)}
          lastPausedDate={isPaused ? addDays(timeFormat.toLocalDate(pausedUntil), -1) : null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
