import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "@/design-system/atoms";
import { layout } from "@/design-system/layout";
import {
  clampCalendarDate,
  formatCalendarDate,
  parseCalendarDate,
} from "@/design-system/molecules/calendar-date";
import type { DateFieldProps } from "@/design-system/molecules/date-field-props";
import { Field } from "@/design-system/molecules/field";
import { useThemeName } from "@/design-system/theme";
import { SPACING } from "@/design-system/tokens";

/** Opens the system dialog on Android, and expands a wheel picker below the field on iOS. */
export function DateField({
  value,
  onChange,
  min,
  max,
  placeholder,
  locale,
  ...textProps
}: DateFieldProps): ReactElement {
  const themeName = useThemeName();
  const [isExpanded, setIsExpanded] = useState(false);
  const initialDate = value || clampCalendarDate(formatCalendarDate(new Date()), min, max);
  const valueText = value
    ? parseCalendarDate(value).toLocaleDateString(locale, {
        year: "numeric",
        month: "short",
        day: "numeric",
      })
    : placeholder;
  const pickerProps = {
    mode: "date",
    value: parseCalendarDate(initialDate),
    minimumDate: min ? parseCalendarDate(min) : undefined,
    maximumDate: max ? parseCalendarDate(max) : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(formatCalendarDate(date)),
  } as const;

  function togglePicker(): void {
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open(pickerProps);
      return;
    }
    // The iOS picker reports only changes, so its initial date could otherwise not be chosen.
    if (!value) onChange(initialDate);
    setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Field {...textProps} isFocused={isExpanded}>
        <Touchable
          aria-label={`${textProps.label}, ${valueText}`}
          onPress={togglePicker}
          style={[layout.row, styles.button]}
        >
          <Text variant="bodyMedium" color={value ? "text" : "muted"} style={layout.fill}>
            {valueText}
          </Text>
          <Icon name="calendar" size={22} />
        </Touchable>
      </Field>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          locale={locale}
          themeVariant={themeName}
          style={styles.picker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: "stretch", paddingLeft: SPACING.card, paddingRight: SPACING.gap },
  picker: { alignSelf: "center" },
});
