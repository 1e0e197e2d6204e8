import {
  type LoginBody,
  loginBodySchema,
  requestCodeBodySchema,
  signUpBodySchema,
} from '@curbnote/common';
import { z } from 'zod';
import type { PasswordKind } from '../../components/account/PasswordField';

export type SignInMode = 'password' | 'signUp' | 'code' | 'forgotPassword';

type ModeSettings = {
  title: string;
  description: string;
  submitLabel: string;
  /** Null where the form has no password field. */
  passwordKind: PasswordKind | null;
  schema: z.ZodType<LoginBody, LoginBody>;
};

/** All modes share one form, so the hidden password keeps its value. */
const emailOnlySchema = requestCodeBodySchema.extend({ password: z.string() });

export const SETTINGS_BY_MODE: Record<SignInMode, ModeSettings> = {
  password: {
    title: 'Curbnote',
    description:
      'Turn a quick note after a showing into client records and reminders.',
    submitLabel: 'Sign in',
    passwordKind: 'current',
    schema: loginBodySchema,
  },
  signUp: {
    title: 'Create your account',
    description: 'Keep every budget, wish and promise in one place.',
    submitLabel: 'Create account',
    passwordKind: 'new',
    schema: signUpBodySchema.omit({ timezone: true }),
  },
  code: {
    title: 'Sign in with a code',
    description:
      'No password needed. If you’re new, this creates your account.',
    submitLabel: 'Send code',
    passwordKind: null,
    schema: emailOnlySchema,
  },
  forgotPassword: {
    title: 'Reset your password',
    description:
      'We’ll email you a code to sign in with. Then you can choose a new password.',
    submitLabel: 'Send code',
    passwordKind: null,
    schema: emailOnlySchema,
  },
};
