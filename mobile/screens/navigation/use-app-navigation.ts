import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";
import type { RootParams } from "@/screens/navigation/params";
import { useAppSelector } from "@/store/hooks";
import { selectIsSignedIn } from "@/store/slices/session-slice";

export function useAppNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}

export function useIsSignedIn(): boolean {
  return useAppSelector(selectIsSignedIn);
}

/** Goes back, or to the first screen when a link opened this one with nothing beneath it. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(isSignedIn ? "HomeList" : "SignIn");
  };
}

/** Opens a home's dashboard with only the home list beneath it. */
export function useOpenHome(): (homeId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (homeId) =>
      navigation.reset({
        index: 1,
        routes: [{ name: "HomeList" }, { name: "HomeTabs", params: { homeId } }],
      }),
    [navigation],
  );
}
