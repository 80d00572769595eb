import { object, string } from "yup";
import { EVENT_TYPES } from "../wire/events";
import {
  createInteger,
  createOptionalText,
  idField,
  localDateField,
  localMonthField,
} from "./fields";

/** In `?type&sensor=`, both parameters are absent. */
const omitEmpty = (value: unknown): unknown => (value === "" ? undefined : value);

export const historyQuerySchema = object({
  type: string().transform(omitEmpty).oneOf(EVENT_TYPES),
  sensor: idField.transform(omitEmpty),
  member: idField.transform(omitEmpty),
  from: localDateField,
  to: localDateField,
  cursor: string().transform(omitEmpty).max(200),
  limit: createInteger("historyPageSize"),
}).test(
  "dateOrder",
  ({ from, to }, context) =>
    !from || !to || from <= to || context.createError({ path: "from", message: "dateOrder" }),
);

export const reviewAlertSchema = object({ note: createOptionalText("reviewNoteLength") });

/** `month` defaults to the current month in the home's time zone. */
export const entryRecordsQuerySchema = object({ month: localMonthField });
