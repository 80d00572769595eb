import { type CSSProperties, type ReactElement, useId, useState } from "react";
import type { DateFieldProps } from "@/design-system/molecules/date-field-props";
import { Field } from "@/design-system/molecules/field";
import { usePalette, useThemeName } from "@/design-system/theme";
import { SPACING } from "@/design-system/tokens";
import { INPUT_TEXT_STYLE } from "@/design-system/typography";

/** Without a maximum, browsers accept six-digit years. */
const LATEST_DATE = "9999-12-31";

const INPUT_STYLE: CSSProperties = {
  ...(INPUT_TEXT_STYLE as CSSProperties),
  flex: 1,
  alignSelf: "stretch",
  minWidth: 0,
  paddingLeft: SPACING.card,
  paddingRight: SPACING.gap,
  border: "none",
  outline: "none",
  background: "none",
};

export function DateField({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
}: DateFieldProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useThemeName();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} messageId={messageId} isFocused={isFocused}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        value={value}
        min={min}
        max={max || LATEST_DATE}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...INPUT_STYLE, color: palette.text, colorScheme }}
      />
    </Field>
  );
}
