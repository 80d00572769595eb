import type { FieldTextProps } from "@/design-system/molecules/field";

/** All dates are calendar dates in the form YYYY-MM-DD; an empty `value` means none. */
export type DateFieldProps = FieldTextProps & {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  /** Shown on phones while `value` is empty. */
  placeholder: string;
  /** The BCP 47 tag that formats the date on phones. */
  locale: string;
};
