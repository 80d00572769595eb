import { object, string } from "yup";
import { LANGUAGES } from "../language";
import { LIMITS } from "../limits";
import {
  createOptionalText,
  createRequiredText,
  emailField,
  mailedCodeField,
  newPasswordField,
  passwordField,
} from "./fields";

const PRINTABLE_ASCII = /^[\x20-\x7E]+$/;

export const signUpSchema = object({
  email: emailField,
  password: newPasswordField,
  displayName: createOptionalText("displayNameLength"),
});

export const signInSchema = object({ email: emailField, password: passwordField });

/** Without `code` it requests a mail; with `code` it signs in. */
export const magicSchema = object({ email: emailField, code: mailedCodeField.optional() });

export const verifyEmailSchema = object({ code: mailedCodeField });

export const updateProfileSchema = object({
  displayName: createRequiredText("displayNameLength").optional(),
  language: string().oneOf(LANGUAGES),
});

/** `currentPassword` is not needed without a password, or shortly after a magic sign-in. */
export const changePasswordSchema = object({
  currentPassword: passwordField.optional(),
  newPassword: newPasswordField,
});

export const pushTokenSchema = object({
  token: string().required().max(LIMITS.pushTokenLength).matches(PRINTABLE_ASCII),
  platform: string().required().max(20).matches(PRINTABLE_ASCII),
});
