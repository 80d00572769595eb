import { boolean, object, string } from "yup";
import { GATEWAY_TYPES } from "../wire/devices";
import {
  createInteger,
  createOptionalText,
  createRequiredText,
  pairingCodeField,
  serialField,
} from "./fields";

export const claimGatewaySchema = object({
  type: string().lowercase().oneOf(GATEWAY_TYPES).required(),
  serial: serialField,
  pairingCode: pairingCodeField,
});

export const addSensorSchema = object({
  serial: serialField,
  name: createRequiredText("sensorNameLength"),
  location: createOptionalText("sensorLocationLength"),
  entryDoor: boolean(),
});

export const updateSensorSchema = object({
  name: createRequiredText("sensorNameLength").optional(),
  location: createOptionalText("sensorLocationLength"),
  sensitivity: createInteger("sensitivity"),
  entryDoor: boolean(),
  watchOver: boolean(),
  watchOverHours: createInteger("watchOverHours"),
});
