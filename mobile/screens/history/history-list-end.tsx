import { DEFAULTS } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner, SIZES, SPACING, Spinner, Text } from "@/design-system";
import type { HistoryResource } from "@/screens/hooks/use-history";

/** What follows the last row. A full page from the offline cache may have older events. */
export function HistoryListEnd({ history }: { history: HistoryResource }): ReactElement {
  const { t } = useTranslation();
  const isFullPage = (history.data?.length ?? 0) >= DEFAULTS.historyPageSize;

  function renderStatus(): ReactElement {
    if (history.freshness === "offline" && isFullPage) {
      const action = { label: t("common.retry"), onPress: history.refetch };
      return <Banner tone="quiet" message={t("history.pageFailed")} action={action} />;
    }
    if (history.hasOlder || (isFullPage && history.isFetching))
      return <Spinner label={t("common.loading")} />;
    return (
      <Text variant="mono" color="muted" align="center">
        {t("history.end")}
      </Text>
    );
  }

  return <View style={styles.end}>{renderStatus()}</View>;
}

const styles = StyleSheet.create({
  end: { minHeight: SIZES.control, justifyContent: "center", paddingTop: SPACING.gap },
});
