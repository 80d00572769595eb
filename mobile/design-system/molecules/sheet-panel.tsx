import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { SheetPanelProps } from "@/design-system/molecules/sheet-panel-props";
import { SIZES } from "@/design-system/tokens";

/** A shorter movement remains a press on the header's close button. */
const DRAG_START_DISTANCE = 10;
const CLOSE_DISTANCE = 80;

export function SheetPanel({ header, onClose, style, children }: SheetPanelProps): ReactElement {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
      // The offset always resets, because a form with unsaved changes stays open after `onClose`.
      offsetY.set(withTiming(0));
    });

  // On Android a Modal is a separate window, outside the app's gesture root.
  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.View onAccessibilityEscape={onClose} style={[style, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>{header}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexShrink: 1, width: "100%", maxWidth: SIZES.column },
});
