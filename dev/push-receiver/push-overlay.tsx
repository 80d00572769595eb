import { type ReactElement, useEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Button,
  Card,
  Icon,
  IconButton,
  layout,
  SPACING,
  Text,
  Touchable,
  usePalette,
} from "@/design-system";
import type { StandInPushReceiver } from "./StandInPushReceiver";

type PushOverlayProps = { receiver: StandInPushReceiver };

const BANNER_DURATION_MS = 10_000;

/** Draws the permission prompt and the notification banner in place of the operating system. */
export function PushOverlay({ receiver }: PushOverlayProps): ReactElement {
  const { banner, answerPrompt } = useSyncExternalStore(
    receiver.subscribeToOverlay,
    receiver.getOverlayState,
  );
  const insets = useSafeAreaInsets();
  const outline = { borderWidth: 2, borderColor: usePalette().text };

  // An urgent banner stays, so that it is still there after a switch back from the workbench.
  useEffect(() => {
    if (!banner || banner.urgent) return;
    const timer = setTimeout(() => receiver.dismissDelivered(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, receiver]);

  return (
    <View
      style={[layout.column, layout.stack, styles.overlay, { top: insets.top + SPACING.small }]}
    >
      {answerPrompt && (
        <View role="region" aria-label="Notification permission">
          <Card style={outline}>
            <Text variant="strong">Allow Sillwatch to send you notifications?</Text>
            <View style={layout.row}>
              <Button
                compact
                variant="outline"
                label="Don't allow"
                onPress={() => answerPrompt("denied")}
              />
              <Button compact label="Allow" onPress={() => answerPrompt("granted")} />
            </View>
          </Card>
        </View>
      )}
      {banner && (
        <View role="region" aria-label="Push notification">
          <Card style={[layout.row, outline]}>
            <Touchable style={[layout.row, layout.fill]} onPress={() => receiver.openPush(banner)}>
              <Icon name="bell-ring" size={24} color={banner.urgent ? "red" : "text"} />
              <View style={layout.fill}>
                <Text variant="strong">{banner.title}</Text>
                <Text variant="caption">{banner.body}</Text>
              </View>
            </Touchable>
            <IconButton
              icon="close"
              label="Dismiss notification"
              onPress={() => receiver.dismissDelivered()}
            />
          </Card>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: "absolute", pointerEvents: "box-none" } });
