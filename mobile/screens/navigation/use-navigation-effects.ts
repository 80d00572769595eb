import {
  CommonActions,
  type NavigationContainerRef,
  type NavigationState,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { usePorts } from "@/composition/PortsProvider";
import { getRouteHomeId, type RootParams } from "@/screens/navigation/params";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { purgeHomeQueries } from "@/store/listeners/home-removal";
import { selectRemovedHomeIds } from "@/store/slices/removed-homes-slice";
import { passwordOffered, selectPasswordOffer } from "@/store/slices/session-slice";

type RootNavigation = NavigationContainerRef<RootParams>;

/** Runs the navigation that no screen starts. `state` is undefined until the navigator is ready. */
export function useNavigationEffects(navigation: RootNavigation, state?: NavigationState): void {
  const hasSignedInScreens = state?.routeNames.includes("HomeList") ?? false;
  usePushTaps(navigation, hasSignedInScreens);
  usePasswordOffer(navigation, hasSignedInScreens);
  useRemovedHomeExit(navigation, state);
}

/** A tap from before the subscription, at a cold start or a sign-in, is delivered on subscribing. */
function usePushTaps(navigation: RootNavigation, isEnabled: boolean): void {
  const { push } = usePorts();
  useEffect(() => {
    if (!isEnabled) return;
    return push.onOpen(({ eventId, homeId, type }) => {
      if (type === "test") navigation.navigate("NotificationSettings", { homeId });
      else navigation.navigate("AlertDetail", { alertId: eventId, homeId });
    });
  }, [navigation, isEnabled, push]);
}

function usePasswordOffer(navigation: RootNavigation, isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const reason = useAppSelector(selectPasswordOffer);
  useEffect(() => {
    if (!isEnabled || !reason) return;
    dispatch(passwordOffered());
    navigation.navigate("ChangePassword", { reason });
  }, [navigation, isEnabled, reason, dispatch]);
}

function useRemovedHomeExit(navigation: RootNavigation, state?: NavigationState): void {
  const { t } = useTranslation();
  const { toast } = usePorts();
  const dispatch = useAppDispatch();
  const removedHomeIds = useAppSelector(selectRemovedHomeIds);
  const isRemovedHomeOpen = state?.routes.some((route) =>
    removedHomeIds.some((homeId) => homeId === getRouteHomeId(route)),
  );

  useEffect(() => {
    if (!isRemovedHomeOpen) return;
    navigation.dispatch(CommonActions.reset({ routes: [{ name: "HomeList" }] }));
    toast.show(t("homes.removed"));
  }, [navigation, isRemovedHomeOpen, toast, t]);

  // The queries of the closed screens can be deleted only now that nothing subscribes to them.
  useEffect(() => {
    if (isRemovedHomeOpen) return;
    for (const homeId of removedHomeIds) dispatch(purgeHomeQueries(homeId));
  }, [isRemovedHomeOpen, removedHomeIds, dispatch]);
}
