import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/design-system";

/** `renderItem` must return an element with a key. */
type CollapsedListProps<Item> = { items: Item[]; renderItem(item: Item): ReactElement };

const COLLAPSED_ROW_COUNT = 3;

/** Mounts only the first rows until the user asks for the rest, so a burst of alarms stays cheap. */
export function CollapsedList<Item>({ items, renderItem }: CollapsedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = items.length - visibleItems.length;
  return (
    <>
      {visibleItems.map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t("common.showMore", { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
