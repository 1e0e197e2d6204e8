import { z } from 'zod';
import {
  EMAIL_MAX_LENGTH,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../limits';
import { currencySchema, instantSchema, timeZoneSchema } from './primitives';

const EMAIL_MESSAGE = 'Enter a valid email address.';

/** A pasted address can hold invisible format characters (category Cf). */
function normalizeEmail(email: string): string {
  return email
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’]/g, "'")
    .trim()
    .toLowerCase();
}

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite(normalizeEmail)
  .max(EMAIL_MAX_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email(EMAIL_MESSAGE));

const passwordSchema = z
  .string('Enter your password.')
  .max(
    PASSWORD_MAX_LENGTH,
    `A password can be up to ${PASSWORD_MAX_LENGTH} characters.`,
  );

const newPasswordSchema = passwordSchema.min(
  PASSWORD_MIN_LENGTH,
  `Use a password of at least ${PASSWORD_MIN_LENGTH} characters.`,
);

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: instantSchema,
  aiNoticeAckAt: instantSchema.nullable(),
  timezone: z.string(),
  currency: z.string(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const authResultSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** True when a code sign-in removed the password of an unverified email. */
  passwordRemoved: z.boolean(),
});
export type AuthResult = z.infer<typeof authResultSchema>;

export const signUpBodySchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  timezone: timeZoneSchema,
});
export type SignUpBody = z.infer<typeof signUpBodySchema>;

export const loginBodySchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type LoginBody = z.infer<typeof loginBodySchema>;

export const requestCodeBodySchema = z.object({ email: emailSchema });
export type RequestCodeBody = z.infer<typeof requestCodeBodySchema>;

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;

export const verifyCodeBodySchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE),
  timezone: timeZoneSchema,
});
export type VerifyCodeBody = z.infer<typeof verifyCodeBodySchema>;

export const updateAccountBodySchema = z.object({
  timezone: timeZoneSchema.optional(),
  currency: currencySchema.optional(),
  aiNoticeAcknowledged: z.literal(true).optional(),
});
export type UpdateAccountBody = z.infer<typeof updateAccountBodySchema>;

export const setPasswordBodySchema = z.object({
  newPassword: newPasswordSchema,
  currentPassword: passwordSchema.optional(),
});
export type SetPasswordBody = z.infer<typeof setPasswordBodySchema>;
