import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HomeForm } from "@/screens/home-form/home-form";
import { useDashboard } from "@/screens/hooks/use-homes";
import type { ScreenProps } from "@/screens/navigation/params";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useUpdateHomeMutation } from "@/store/api/homes-api";

export function HomeLocationScreen({ route }: ScreenProps<"HomeLocation">): ReactElement {
  const { homeId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const dashboard = useDashboard(homeId);
  const [updateHome] = useUpdateHomeMutation();
  const title = t("settings.location");
  if (!dashboard.data) return <ScreenShell title={title} resource={dashboard} />;

  const { name, area, lat, lon, timezone } = dashboard.data.home;
  return (
    <HomeForm
      title={title}
      submitLabel={t("common.save")}
      defaultValues={{ name, area: area ?? "", lat, lon, timezone }}
      write={(values) => updateHome({ ...values, homeId, name: undefined })}
      onSaved={goBack}
    />
  );
}
