import type { Alert, DeliveryReport } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, type ListRowProps, SectionLabel } from "@/design-system";
import { isDeliveryPending, isNotified } from "@/domain/alerts";
import { joinTexts } from "@/i18n/keys";

export const DeliveryList = memo(function DeliveryList({
  deliveries,
}: Pick<Alert, "deliveries">): ReactElement | null {
  const { t } = useTranslation();
  if (deliveries.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("alert.deliveries.title")}</SectionLabel>
      {deliveries.map((delivery) => (
        <ListRow
          key={delivery.userId}
          title={delivery.userName}
          subline={joinTexts(t, [
            { key: `alert.deliveries.push.${delivery.push}` },
            { key: `alert.deliveries.mail.${delivery.mail}` },
          ])}
          {...getIconProps(delivery)}
        />
      ))}
    </>
  );
});

function getIconProps(delivery: DeliveryReport): Pick<ListRowProps, "icon" | "iconTone"> {
  if (isNotified(delivery)) return { icon: "account-check", iconTone: "quiet" };
  if (isDeliveryPending(delivery)) return { icon: "sync", iconTone: "quiet" };
  return { icon: "account-alert", iconTone: "amber" };
}
