import { yupResolver } from "@hookform/resolvers/yup";
import { historyQuerySchema, type LocalDate } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { type Resolver, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDateField } from "@/components/form/form-date-field";
import { Button, Card } from "@/design-system";
import type { DateRange } from "@/domain/history-selection";

type CustomDatesCardProps = {
  initialRange: DateRange;
  today: LocalDate;
  /** Receives undefined when both days are empty. */
  onApply: (range: DateRange | undefined) => void;
};

const resolver = yupResolver(historyQuerySchema) as Resolver<DateRange>;

export function CustomDatesCard({
  initialRange,
  today,
  onApply,
}: CustomDatesCardProps): ReactElement {
  const { t } = useTranslation();
  const defaultValues = { from: today, to: today, ...initialRange };
  const { control, handleSubmit } = useForm<DateRange>({ resolver, defaultValues });
  const applyRange = handleSubmit(({ from, to }) => onApply(from || to ? { from, to } : undefined));
  const fieldProps = { control, max: today, placeholder: t("history.dates.anyDay") };
  return (
    <Card title={t("history.dates.custom")}>
      <FormDateField name="from" label={t("history.dates.from")} {...fieldProps} />
      <FormDateField name="to" label={t("history.dates.to")} {...fieldProps} />
      <Button label={t("history.dates.apply")} onPress={applyRange} />
    </Card>
  );
}
