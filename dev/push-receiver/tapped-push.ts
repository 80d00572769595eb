import type { PushTarget } from "@sillwatch/contract";
import { getLinkingURL } from "expo-linking";
import { Platform } from "react-native";
import { TAPPED_PUSH_PARAMETER } from "../stand-ins/push-protocol";

/** Returns the push whose tap started the app, and keeps a page reload from repeating the tap. */
export function takeTappedPush(): PushTarget | null {
  const json = new URLSearchParams(getLinkingURL()?.split("?")[1]).get(TAPPED_PUSH_PARAMETER);
  if (!json) return null;
  if (Platform.OS === "web") window.history.replaceState(null, "", window.location.pathname);
  return JSON.parse(json);
}
