import { type HomeSummary, SECOND_MS } from "@sillwatch/contract";
import { createContext, type ReactElement, useContext } from "react";
import { SirenBar } from "@/components/alerts/siren-bar";
import { getProtection } from "@/domain/protection";
import { useHomes } from "@/screens/hooks/use-homes";
import { useServerNow } from "@/screens/hooks/use-time";
import { useAppNavigation, useIsSignedIn } from "@/screens/navigation/use-app-navigation";
import { EntryDelayBar } from "@/screens/shell/entry-delay-bar";

/** The id of the home whose siren the screen shows itself, so that the bar omits it. */
export const ShownSirenContext = createContext<string | undefined>(undefined);

/** Shows a sounding alarm or a running entry delay of any home, under the focused header. */
export function AlarmBar(): ReactElement | null {
  return useIsSignedIn() ? <SignedInAlarmBar /> : null;
}

/** Mounts the one-second timer only while some home has a deadline. */
function SignedInAlarmBar(): ReactElement | null {
  const { data = [] } = useHomes();
  const homes = data.filter(({ sirenUntil, entryDelayUntil }) => sirenUntil || entryDelayUntil);
  return homes.length > 0 ? <ActiveBars homes={homes} /> : null;
}

function ActiveBars({ homes }: { homes: HomeSummary[] }): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useServerNow(SECOND_MS);
  const shownSirenHomeId = useContext(ShownSirenContext);
  const [alarmHome, ...otherAlarmHomes] = homes.filter(
    (home) => home.id !== shownSirenHomeId && getProtection(home, nowMs) === "alarm",
  );
  const delayHome = homes.find((home) => getProtection(home, nowMs) === "entryDelay");

  function openAlert({ id: homeId, sirenAlertId: alertId }: HomeSummary): void {
    if (alertId) navigation.push("AlertDetail", { alertId, homeId });
  }

  return (
    <>
      {alarmHome && (
        <SirenBar
          homeName={alarmHome.name}
          otherHomeCount={otherAlarmHomes.length}
          onPress={() => openAlert(alarmHome)}
        />
      )}
      {delayHome && <EntryDelayBar home={delayHome} nowMs={nowMs} />}
    </>
  );
}
