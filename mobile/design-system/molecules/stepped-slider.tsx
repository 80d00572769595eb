import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import { SliderTrack, THUMB_SIZE } from "@/design-system/molecules/slider-track";
import { useSliderValue } from "@/design-system/molecules/use-slider-value";
import { OPACITIES, SIZES, SPACING, type Tone } from "@/design-system/tokens";

type SteppedSliderProps = {
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Called on release. Return the save's promise to hold the thumb until it settles. */
  onCommit: (value: number) => unknown;
  /** Where the fill ends when that differs from the thumb, such as the last confirmed value. */
  fillValue?: number;
  /** Shows the formatted value below the track, in place of a number for every step. */
  formatValue?: (value: number) => string;
  tone?: Tone;
  disabled?: boolean;
};

export function SteppedSlider({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  min,
  max,
  step = 1,
  onCommit,
  fillValue,
  formatValue,
  tone = "green",
  disabled = false,
}: SteppedSliderProps): ReactElement {
  const { displayedValue, startSliding, changeValue, commitValue } = useSliderValue(
    value,
    onCommit,
  );
  const valueText = formatValue?.(displayedValue) ?? String(displayedValue);

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={decreaseLabel}
        disabled={disabled || displayedValue <= min}
        onPress={() => commitValue(Math.max(min, displayedValue - step))}
      />
      <View style={[layout.fill, disabled && styles.disabled]}>
        <SliderTrack
          thumbFraction={(displayedValue - min) / (max - min)}
          fillFraction={((fillValue ?? displayedValue) - min) / (max - min)}
          tone={tone}
        />
        <Slider
          // The native slider is not a View, so it does not translate ARIA props.
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={displayedValue}
          aria-valuetext={valueText}
          aria-disabled={disabled}
          value={displayedValue}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={disabled}
          tapToSeek
          onSlidingStart={startSliding}
          onValueChange={changeValue}
          onSlidingComplete={commitValue}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.slider}
        />
        {formatValue ? (
          <Text aria-hidden variant="strong" align="center">
            {valueText}
          </Text>
        ) : (
          <StepNumbers min={min} max={max} step={step} />
        )}
      </View>
      <IconButton
        icon="plus"
        label={increaseLabel}
        disabled={disabled || displayedValue >= max}
        onPress={() => commitValue(Math.min(max, displayedValue + step))}
      />
    </View>
  );
}

function StepNumbers({ min, max, step }: Record<"min" | "max" | "step", number>): ReactElement {
  const stepValues = Array.from(
    { length: (max - min) / step + 1 },
    (_, index) => min + index * step,
  );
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
  disabled: { opacity: OPACITIES.pressed },
  stepNumbers: { flexDirection: "row", justifyContent: "space-between" },
  stepNumber: { width: THUMB_SIZE, flexShrink: 1 },
});
