import { yupResolver } from "@hookform/resolvers/yup";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
  useForm,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { AnyObjectSchema, InferType } from "yup";
import { getFailureText } from "@/components/failure-view";
import { REFUSAL_ERROR_TYPE } from "@/components/form/form-fields";
import type { CallFailure } from "@/domain/call-outcome";
import { translateText } from "@/i18n/keys";
import { awaitOutcome, type PendingWrite } from "@/screens/hooks/use-write";

type WriteFormOptions<Schema extends AnyObjectSchema, Result> = {
  /** A schema of the contract, narrowed with `pick` to the fields that the form shows. */
  schema: Schema;
  defaultValues: DefaultValues<InferType<Schema>>;
  /** Receives the values after the schema has normalized them. */
  write(values: InferType<Schema>): PendingWrite<Result>;
  onAccepted?(result: Result, values: InferType<Schema>): void;
};

export type WriteForm<Values extends FieldValues> = UseFormReturn<Values> & {
  submit(): void;
  isSubmitting: boolean;
  /** The sentence for a failure that belongs to no field. */
  errorMessage: string | undefined;
  /** Pass it to `DiscardGuard`. */
  hasUnsavedChanges: boolean;
};

/** A form that ends in one write. What was typed stays when the write fails. */
export function useWriteForm<Schema extends AnyObjectSchema, Result>({
  schema,
  defaultValues,
  write,
  onAccepted,
}: WriteFormOptions<Schema, Result>): WriteForm<InferType<Schema>> {
  // `formState` changes inside one object, so callers need a new form on each render.
  "use no memo";
  type Values = InferType<Schema>;
  const { t } = useTranslation();
  const resolver = yupResolver(schema) as Resolver<Values>;
  const form = useForm<Values>({ resolver, defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  function showFailure(failure: CallFailure): void {
    const error = { type: REFUSAL_ERROR_TYPE, message: translateText(t, getFailureText(failure)) };
    const field = failure.kind === "refused" ? failure.refusal.field : undefined;
    if (field === undefined || !(field in defaultValues)) form.setError("root", error);
    else form.setError(field as Path<Values>, error, { shouldFocus: true });
  }

  const handleSubmit = form.handleSubmit(async (values) => {
    const outcome = await awaitOutcome(write(values));
    if (outcome.kind !== "accepted") return showFailure(outcome);
    form.reset(form.getValues());
    onAccepted?.(outcome.data, values);
  });

  return {
    ...form,
    submit(): void {
      if (!isSubmitting) void handleSubmit();
    },
    isSubmitting,
    errorMessage: errors.root?.message as string | undefined,
    hasUnsavedChanges: isDirty && !isSubmitting,
  };
}
