import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHeader, Spinner, TitleHeader } from "@/design-system";
import type { Resource } from "@/screens/hooks/use-resource";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { AlarmBar } from "@/screens/shell/alarm-bar";
import { StaleBar } from "@/screens/shell/stale-bar";

export type ScreenHeaderProps = {
  title: string;
  /** A `pushed` screen, the default, has a back button; the others have a large title. */
  placement?: "pushed" | "root" | "tab";
  action?: ReactNode;
  /** The home's zone, for the time in the offline bar. */
  timezone?: string;
};

export function ScreenHeader({
  title,
  placement = "pushed",
  action,
  timezone,
  resource,
}: ScreenHeaderProps & { resource?: Resource<unknown> }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { freshness, updatedAtMs = null } = resource ?? {};

  const actions = (
    <>
      {updatedAtMs !== null && freshness === "updating" && <Spinner label={t("common.loading")} />}
      {action}
    </>
  );

  return (
    <>
      {placement === "pushed" ? (
        <BackHeader title={title} action={actions} backLabel={t("common.back")} onBack={goBack} />
      ) : (
        <TitleHeader title={title} action={actions} />
      )}
      {isFocused && <AlarmBar />}
      {isFocused && updatedAtMs !== null && (
        <StaleBar
          isOffline={freshness === "offline"}
          updatedAtMs={updatedAtMs}
          timezone={timezone}
        />
      )}
    </>
  );
}
