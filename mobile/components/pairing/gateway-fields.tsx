import { GATEWAY_TYPES, type RouteInput } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { FormCodeField, useBoundField } from "@/components/form/form-fields";
import { GatewaySteps } from "@/components/pairing/gateway-steps";
import { SERIAL_PATTERN } from "@/components/sensors/serial-pattern";
import { Banner, Card, SegmentedControl, useFontScale } from "@/design-system";

type GatewayFieldsProps = {
  form: UseFormReturn<RouteInput<"POST /homes/:homeId/gateway">>;
  isReadOnly: boolean;
  isCodeAccepted: boolean;
  onSubmit: () => void;
};

/** On a shorter screen the label would hide the steps, which the user needs during the wait. */
const MIN_HEIGHT_FOR_BOTH_CARDS = 820;

export function GatewayFields({
  form,
  isReadOnly,
  isCodeAccepted,
  onSubmit,
}: GatewayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const typeField = useBoundField({ control: form.control, name: "type" });
  const type = useWatch({ control: form.control, name: "type" });
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const showsLabel = !isReadOnly || height / fontScale >= MIN_HEIGHT_FOR_BOTH_CARDS;
  return (
    <>
      <SegmentedControl
        label={t("devices.gateway.type")}
        options={GATEWAY_TYPES.map((value) => ({
          value,
          label: t(`devices.gateway.types.${value}`),
        }))}
        value={type}
        disabled={isReadOnly}
        onValueChange={typeField.onChangeText}
      />
      {typeField.error ? <Banner tone="red" message={typeField.error} /> : null}
      {showsLabel && (
        <Card accent="green" title={t("devices.onLabel")}>
          <FormCodeField
            control={form.control}
            name="serial"
            pattern={SERIAL_PATTERN}
            label={t("devices.serial")}
            readOnly={isReadOnly}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("pairingCode")}
          />
          <FormCodeField
            control={form.control}
            name="pairingCode"
            pattern="999 999"
            label={t("devices.gateway.pairingCode")}
            hint={isCodeAccepted ? t("devices.gateway.codeAccepted") : undefined}
            readOnly={isReadOnly}
            onSubmitEditing={onSubmit}
          />
        </Card>
      )}
      <GatewaySteps type={type} />
    </>
  );
}
