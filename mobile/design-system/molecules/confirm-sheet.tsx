import type { ReactElement } from "react";
import { Button, Text } from "@/design-system/atoms";
import { Banner } from "@/design-system/molecules/banner";
import { Sheet } from "@/design-system/molecules/sheet";
import type { SheetProps } from "@/design-system/molecules/sheet-modal";

type ConfirmSheetProps = SheetProps & {
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
};

/** `children` appear between the message and the buttons: a field, or a list of what is affected. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  busy,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {message ? <Text>{message}</Text> : null}
      {children}
      {error ? <Banner tone="red" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? "danger" : "primary"}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outline" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
