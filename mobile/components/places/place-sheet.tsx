import type { Place } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, SettingRow, Sheet } from "@/design-system";
import { formatPlaceName, formatPosition, getPlaceKey } from "@/domain/places";
import { joinTexts } from "@/i18n/keys";

type PlaceSheetProps = { places: Place[]; onSelect: (place: Place) => void; onClose: () => void };

export function PlaceSheet({ places, onSelect, onClose }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={places.length > 0}
      title={t("homes.place.confirmTitle")}
      closeLabel={t("common.close")}
      onClose={onClose}
    >
      {places.map((place) => (
        <SettingRow
          key={getPlaceKey(place)}
          icon="map-marker"
          iconTone="teal"
          title={formatPlaceName(place)}
          subline={joinTexts(t, [place.country ?? place.timezone, formatPosition(place)])}
          onPress={() => onSelect(place)}
        />
      ))}
      <Button variant="outline" label={t("homes.place.noneOfThese")} onPress={onClose} />
    </Sheet>
  );
}
