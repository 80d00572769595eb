import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useBoundField } from "@/components/form/form-fields";
import { DeviceLocationButton } from "@/components/places/device-location-button";
import { PlaceSheet } from "@/components/places/place-sheet";
import { Banner, Card, IconButton, TextField } from "@/design-system";
import { formatPosition } from "@/domain/places";
import { translateText } from "@/i18n/keys";
import type { HomeFormValues, PlacePicker } from "@/screens/home-form/use-place-picker";

type PlaceCardProps = { control: Control<HomeFormValues>; picker: PlacePicker };

export function PlaceCard({ control, picker }: PlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const areaField = useBoundField({ control, name: "area" });
  const [lat, lon] = useWatch({ control, name: ["lat", "lon"] });

  function handleAreaChange(text: string): void {
    areaField.onChangeText(text);
    picker.clearPosition();
  }

  return (
    <Card accent="teal" title={t("homes.place.title")}>
      <TextField
        {...areaField}
        label={t("homes.place.field")}
        error={picker.problem ? translateText(t, picker.problem) : areaField.error}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={handleAreaChange}
        onSubmitEditing={picker.searchArea}
        trailing={
          <IconButton
            icon="magnify"
            label={t("homes.place.search")}
            busy={picker.pendingTask === "search"}
            onPress={picker.searchArea}
          />
        }
      />
      <DeviceLocationButton
        isLocating={picker.pendingTask === "locate"}
        onConfirm={picker.locateDevice}
      />
      {typeof lat === "number" && typeof lon === "number" ? (
        <Banner
          announce
          tone="teal"
          icon="map-marker"
          message={t("homes.place.positionSet")}
          detail={formatPosition({ lat, lon })}
        />
      ) : (
        <Banner tone="quiet" icon="map-marker-off" message={t("homes.place.weatherOff")} />
      )}
      <PlaceSheet
        places={picker.candidates}
        onSelect={picker.selectPlace}
        onClose={picker.dismissCandidates}
      />
    </Card>
  );
}
