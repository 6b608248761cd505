import { object, string } from 'yup';
import { defineRequiredText } from './validation.js';

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = string()
  .trim()
  .required('Enter your e-mail.')
  .email('Enter a valid e-mail address.');

export const displayNameSchema = defineRequiredText(MAX_DISPLAY_NAME_LENGTH, 'Enter your name.');

export const currentPasswordSchema = string().required('Enter your password.');

const newPasswordSchema = string()
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signInSchema = object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const createAccountSchema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordResetSchema = object({ email: emailSchema });

export const passwordChangeSchema = object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
