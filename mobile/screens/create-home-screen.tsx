import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HomeForm } from "@/screens/home-form/home-form";
import type { ScreenProps } from "@/screens/navigation/params";
import { useCreateHomeMutation } from "@/store/api/homes-api";
import { useAppSelector } from "@/store/hooks";
import { selectDeviceTimezone } from "@/store/slices/preferences-slice";

export function CreateHomeScreen({ navigation }: ScreenProps<"CreateHome">): ReactElement {
  const { t } = useTranslation();
  const timezone = useAppSelector(selectDeviceTimezone);
  const [createHome] = useCreateHomeMutation();
  return (
    <HomeForm
      showsName
      title={t("homes.create")}
      submitLabel={t("homes.create")}
      defaultValues={{ name: "", area: "", lat: null, lon: null, timezone }}
      write={createHome}
      onSaved={(home) => navigation.replace("AddGateway", { homeId: home.id })}
    />
  );
}
