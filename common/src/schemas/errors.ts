import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  session_expired: 401,
  wrong_credentials: 401,
  notice_required: 403,
  not_found: 404,
  email_taken: 409,
  wrong_status: 409,
  stale_proposal: 409,
  too_large: 413,
  no_speech: 422,
  rate_limited: 429,
  internal_error: 500,
  provider_error: 502,
  mail_error: 502,
  unavailable: 503,
  provider_timeout: 504,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `message` is a sentence for the agent; programs branch on `code`. */
export const errorBodySchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
