import { type Dashboard, SECOND_MS } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/design-system";
import { getActiveWarnings } from "@/domain/warnings";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

const TICK_INTERVAL_MS = 5 * SECOND_MS;

export const WarningBanner = memo(function WarningBanner({
  home,
  warnings,
}: Pick<Dashboard, "home" | "warnings">): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeFormat = useTimeFormat(home.timezone);
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const [warning, ...otherWarnings] = getActiveWarnings(warnings, nowMs);
  if (!warning) return null;

  const time = timeFormat.formatDateTime(warning.expires, nowMs);
  const count = otherWarnings.length;
  return (
    <Banner
      tone="amber"
      message={t("dashboard.weather.warning", { headline: warning.headline, time })}
      maxMessageLines={2}
      detail={count > 0 ? t("dashboard.weather.moreWarnings", { count }) : undefined}
      onPress={() => navigation.navigate("Weather", { homeId: home.id })}
    />
  );
});
