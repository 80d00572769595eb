import { useTranslation } from "react-i18next";
import { usePorts } from "@/composition/PortsProvider";

/** Returns a function that runs a call to the device, and shows a toast if the call rejects. */
export function useDeviceAction(): (action: () => Promise<void>) => void {
  const { t } = useTranslation();
  const { toast } = usePorts();
  return (action) => void action().catch(() => toast.show(t("common.failure.unexpected")));
}
