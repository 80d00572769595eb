import {
  type NavigationAction,
  StackActions,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DiscardPrompt } from "@/components/form/discard-prompt";
import { Sheet } from "@/design-system";
import { getRouteHomeId } from "@/screens/navigation/params";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { useAppSelector } from "@/store/hooks";
import { selectRemovedHomeIds } from "@/store/slices/removed-homes-slice";

/** Asks before the back button, the back gesture or a link closes a form with typed text. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const homeId = getRouteHomeId(route);
  const isHomeRemoved = useAppSelector(selectRemovedHomeIds).some((id) => id === homeId);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isHomeRemoved, ({ data }) => {
    // An alert on top of the form can close both, and the sheet shows only on the focused screen.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const cancelDiscard = (): void => setBlockedAction(null);

  return (
    <Sheet
      visible={blockedAction !== null}
      title={t("common.discard.title")}
      closeLabel={t("common.close")}
      onClose={cancelDiscard}
    >
      <DiscardPrompt onDiscard={discardChanges} onCancel={cancelDiscard} />
    </Sheet>
  );
}
