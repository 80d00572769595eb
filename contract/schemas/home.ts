import { type BooleanSchema, boolean, number, object, string, type TestConfig } from "yup";
import { EVENT_TYPES, type EventType } from "../wire/events";
import {
  createInteger,
  createOptionalText,
  createRequiredText,
  emailField,
  idField,
  inviteCodeField,
  localDateField,
} from "./fields";

const homeFields = {
  name: createRequiredText("homeNameLength"),
  timezone: string()
    .trim()
    .defined("timezone")
    .matches(/^[\w/+ -]{1,64}$/, "timezone"),
  area: createOptionalText("areaLength"),
  lat: number().typeError("latitude").min(-90, "latitude").max(90, "latitude").nullable(),
  lon: number().typeError("longitude").min(-180, "longitude").max(180, "longitude").nullable(),
};

const completePositionTest: TestConfig<{ lat?: number | null; lon?: number | null }> = {
  name: "position",
  test: ({ lat, lon }, context) =>
    typeof lat === typeof lon || context.createError({ path: "lat", message: "position" }),
};

export const createHomeSchema = object(homeFields).test(completePositionTest);

export const updateHomeSchema = object({
  ...homeFields,
  name: homeFields.name.optional(),
  timezone: homeFields.timezone.optional(),
  sirenSeconds: createInteger("sirenSeconds"),
  voiceWarnings: boolean(),
  exitDelaySeconds: createInteger("exitDelaySeconds"),
  entryDelaySeconds: createInteger("entryDelaySeconds"),
}).test(completePositionTest);

export const placeSearchSchema = object({ q: createRequiredText("areaLength") });

/** `until` is the last paused day; watch-over resumes at the following midnight. */
export const watchOverPauseSchema = object({ until: localDateField.required("date") });

export const createInviteSchema = object({ homeId: idField.required(), email: emailField });

export const acceptInviteSchema = object({ code: inviteCodeField });

const switchFields = Object.fromEntries(EVENT_TYPES.map((type) => [type, boolean()]));
const switchesField = object(switchFields as Record<EventType, BooleanSchema>)
  .optional()
  .default(undefined);

export const updatePreferencesSchema = object({ push: switchesField, mail: switchesField });
