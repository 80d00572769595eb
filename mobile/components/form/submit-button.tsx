import type { ReactElement } from "react";
import { Banner, Button } from "@/design-system";

type SubmitButtonProps = {
  label: string;
  form: { submit(): void; isSubmitting: boolean; errorMessage: string | undefined };
};

/** Shows a failure that belongs to no field directly above the button, where it is in view. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.errorMessage ? <Banner tone="red" message={form.errorMessage} /> : null}
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
