import { SECOND_MS } from "@sillwatch/contract";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { HomeCard } from "@/components/homes/home-card";
import { Button, EmptyState, IconButton } from "@/design-system";
import { getProtection } from "@/domain/protection";
import { useHomes } from "@/screens/hooks/use-homes";
import { useServerNow } from "@/screens/hooks/use-time";
import type { ScreenProps } from "@/screens/navigation/params";
import { ListScreenShell } from "@/screens/shell/list-screen-shell";

const TICK_INTERVAL_MS = 5 * SECOND_MS;
/** As many as a phone shows. */
const FIRST_PAINT_CARD_COUNT = 6;

export function HomeListScreen({ navigation }: ScreenProps<"HomeList">): ReactElement {
  const { t } = useTranslation();
  const homes = useHomes();
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const openHome = useCallback(
    (homeId: string) => navigation.navigate("HomeTabs", { homeId }),
    [navigation],
  );

  return (
    <ListScreenShell
      placement="root"
      title={t("homes.title")}
      action={
        <IconButton
          icon="account"
          label={t("account.title")}
          onPress={() => navigation.navigate("Account")}
        />
      }
      resource={homes}
      data={homes.data}
      initialNumToRender={FIRST_PAINT_CARD_COUNT}
      renderItem={({ item: home }) => (
        <HomeCard
          home={home}
          protection={getProtection(home, nowMs)}
          isLive={homes.freshness === "live"}
          onOpen={openHome}
        />
      )}
      emptyState={
        <EmptyState
          icon="home-plus"
          title={t("homes.emptyTitle")}
          message={t("homes.emptyMessage")}
        />
      }
      footer={
        <>
          <Button
            variant={homes.data?.length === 0 ? "primary" : "outline"}
            label={t("homes.create")}
            onPress={() => navigation.navigate("CreateHome")}
          />
          <Button
            variant="outline"
            label={t("homes.enterInvite")}
            onPress={() => navigation.navigate("EnterInvite")}
          />
        </>
      }
    />
  );
}
