import { object, string } from 'yup';
import { defineRequiredText } from './validation.js';

const emailSchema = string()
  .trim()
  .required('Enter your e-mail.')
  .email('Enter a valid e-mail address.');

export const displayNameSchema = defineRequiredText(60, 'Enter your name.');

export const currentPasswordSchema = string().required('Enter your password.');

const newPasswordSchema = string()
  .required('Choose a password.')
  .min(8, 'Use at least 8 characters.');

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
