import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import { SliderTrack, THUMB_SIZE } from "@/design-system/molecules/slider-track";
import { useSliderValue } from "@/design-system/molecules/use-slider-value";
import { SIZES, SPACING } from "@/design-system/tokens";

type SteppedSliderProps = {
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  min: number;
  max: number;
  /** Called on release. Return the save's promise to hold the thumb until it settles. */
  onCommit: (value: number) => unknown;
  /** Where the fill ends when that differs from the thumb, such as the last confirmed value. */
  fillValue?: number;
};

export function SteppedSlider({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  min,
  max,
  onCommit,
  fillValue,
}: SteppedSliderProps): ReactElement {
  const { displayedValue, startSliding, changeValue, commitValue } = useSliderValue(
    value,
    onCommit,
  );
  const valueText = String(displayedValue);

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={decreaseLabel}
        disabled={displayedValue <= min}
        onPress={() => commitValue(Math.max(min, displayedValue - 1))}
      />
      <View style={layout.fill}>
        <SliderTrack
          thumbFraction={(displayedValue - min) / (max - min)}
          fillFraction={((fillValue ?? displayedValue) - min) / (max - min)}
        />
        <Slider
          // The native slider is not a View, so it does not translate ARIA props.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={displayedValue}
          aria-valuetext={valueText}
          value={displayedValue}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          onSlidingStart={startSliding}
          onValueChange={changeValue}
          onSlidingComplete={commitValue}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.slider}
        />
        <StepNumbers min={min} max={max} />
      </View>
      <IconButton
        icon="plus"
        label={increaseLabel}
        disabled={displayedValue >= max}
        onPress={() => commitValue(Math.min(max, displayedValue + 1))}
      />
    </View>
  );
}

function StepNumbers({ min, max }: Record<"min" | "max", number>): ReactElement {
  const stepValues = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return (
    <View aria-hidden style={styles.stepNumbers}>
      {stepValues.map((stepValue) => (
        <Text key={stepValue} variant="monoBold" align="center" style={styles.stepNumber}>
          {stepValue}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.tight },
  slider: { height: SIZES.target },
  stepNumbers: { flexDirection: "row", justifyContent: "space-between" },
  stepNumber: { width: THUMB_SIZE, flexShrink: 1 },
});
