import { addSensorSchema, type Dashboard, type RouteInput, type Sensor } from "@sillwatch/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePorts } from "@/composition/PortsProvider";
import { isAccessRefused } from "@/domain/call-outcome";
import { useWrite } from "@/screens/hooks/use-write";
import { useWriteForm, type WriteForm } from "@/screens/hooks/use-write-form";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import type { PairingPhase } from "@/screens/pairing/pairing-wait";
import { useAddSensorMutation, useRemoveSensorMutation } from "@/store/api/devices-api";

export type SensorPairing = {
  form: WriteForm<RouteInput<"POST /homes/:homeId/sensors">>;
  phase: PairingPhase;
  /** The sensor, once its first report has arrived. */
  pairedSensor: Sensor | undefined;
  isCancelling: boolean;
  handleTimeout(): void;
  cancelPairing(): Promise<void>;
};

/**
 * The server stores a sensor before it reports, so a cancel or a corrected serial removes the
 * unpaired sensor that this form created. `initialSensorId` names an earlier one to pair again.
 */
export function useSensorPairing(
  { home, sensors }: Dashboard,
  initialSensorId: string | undefined,
): SensorPairing {
  const [addSensor] = useAddSensorMutation();
  const remove = useWrite(useRemoveSensorMutation());
  const [existingSensorIds] = useState(() => sensors.map(({ id }) => id));
  const [sensorId, setSensorId] = useState(initialSensorId);
  const [phase, setPhase] = useState<PairingPhase>("editing");
  const sensor = sensors.find(({ id }) => id === sensorId);
  const isUnpaired = sensor === undefined || sensor.status === "pairing";
  // The wait ends with the first report, so that removing the sensor does not restart it.
  if (!isUnpaired && phase !== "editing") setPhase("editing");
  useUnpairedWarning(isUnpaired ? sensor?.name : undefined);

  const form = useWriteForm({
    schema: addSensorSchema,
    defaultValues: {
      serial: sensor?.serial ?? "",
      name: sensor?.name ?? "",
      location: sensor?.location ?? "",
      entryDoor: sensor?.entryDoor ?? false,
    },
    write: (values) => addSensor({ homeId: home.id, ...values }),
    onAccepted: ({ id }) => {
      if (id !== sensorId) void removeCreatedSensor();
      setSensorId(id);
      setPhase("waiting");
    },
  });

  /** Resolves to false if the sensor may still exist. */
  async function removeCreatedSensor(): Promise<boolean> {
    if (sensorId === undefined || !isUnpaired || existingSensorIds.includes(sensorId)) return true;
    const outcome = await remove.run({ sensorId });
    return outcome.kind === "accepted" || isAccessRefused(outcome);
  }

  async function cancelPairing(): Promise<void> {
    if (!(await removeCreatedSensor())) return;
    setSensorId(undefined);
    setPhase("editing");
  }

  return {
    form,
    phase,
    pairedSensor: isUnpaired ? undefined : sensor,
    isCancelling: remove.isPending,
    handleTimeout: () => setPhase("timedOut"),
    cancelPairing,
  };
}

/** Shows a toast if the screen closes while the sensor named `name` is unpaired. */
function useUnpairedWarning(name: string | undefined): void {
  const { t } = useTranslation();
  const { toast } = usePorts();
  const navigation = useAppNavigation();
  useEffect(() => {
    if (name === undefined) return;
    return navigation.addListener("beforeRemove", () =>
      toast.show(t("devices.pairing.leftUnpaired", { name })),
    );
  }, [name, navigation, toast, t]);
}
