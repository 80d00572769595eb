import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getSensorIcon } from "@/components/sensors/sensor-row-view";
import { ConfirmSheet, ListRow } from "@/design-system";
import type { ArmProblem } from "@/domain/sensors";

type ArmAnywaySheetProps = {
  visible: boolean;
  /** Live: it empties when the user closes the last open window. */
  problems: ArmProblem[];
  onConfirm: () => void;
  onClose: () => void;
};

export function ArmAnywaySheet({ problems, ...sheetProps }: ArmAnywaySheetProps): ReactElement {
  const { t } = useTranslation();
  const count = problems.length;
  return (
    <ConfirmSheet
      title={count > 0 ? t("dashboard.armAnyway.title", { count }) : t("dashboard.armAnyway.ready")}
      confirmLabel={t(count > 0 ? "dashboard.armAnyway.confirm" : "dashboard.arm.toggle")}
      cancelLabel={t("common.cancel")}
      closeLabel={t("common.close")}
      {...sheetProps}
    >
      {problems.map(({ sensor, kind }) => (
        <ListRow
          key={sensor.id}
          icon={getSensorIcon(sensor)}
          iconTone={kind === "lost" ? "red" : "amber"}
          title={sensor.name}
          description={t(`dashboard.armAnyway.problems.${kind}`)}
        />
      ))}
    </ConfirmSheet>
  );
}
