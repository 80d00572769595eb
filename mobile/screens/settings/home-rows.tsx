import type { HomeWithRole } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, SettingRow } from "@/design-system";
import { joinTexts } from "@/i18n/keys";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { RenameHomeSheet } from "@/screens/settings/home-sheets";

export function HomeRows({ home }: { home: HomeWithRole }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const location = joinTexts(t, home.area ? [home.area, home.timezone] : [home.timezone]);
  const params = { homeId: home.id };

  if (home.role !== "owner") {
    return <ListRow icon="home" iconTone="quiet" title={home.name} subline={location} />;
  }

  return (
    <>
      <SettingRow
        icon="pencil"
        iconTone="quiet"
        title={t("settings.rename")}
        subline={home.name}
        onPress={() => setIsRenaming(true)}
      />
      <SettingRow
        icon="map-marker"
        iconTone="quiet"
        title={t("settings.location")}
        subline={location}
        onPress={() => navigation.navigate("HomeLocation", params)}
      />
      <SettingRow
        icon="walk"
        iconTone="quiet"
        title={t("devices.walkTest.title")}
        description={t("settings.walkTestHint")}
        onPress={() => navigation.navigate("WalkTest", params)}
      />
      <SettingRow
        icon="clipboard-text-clock"
        iconTone="quiet"
        title={t("settings.entryRecords")}
        description={t("settings.entryRecordsHint")}
        onPress={() => navigation.navigate("EntryRecords", params)}
      />
      {isRenaming && <RenameHomeSheet home={home} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
