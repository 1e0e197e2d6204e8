import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI, { APIConnectionError, APIError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { AutoParseableResponseFormat } from 'openai/lib/parser';
import type { z } from 'zod';
import { ApiError } from '../http/ApiError';

/** Below the app's 30 s timeout, so that the app receives our error. */
const OPERATION_TIMEOUT_MS = 25_000;
const DEFAULT_RETRY_DELAY_MS = 250;
/** A retry is sent only when this share of the timeout is left for it. */
const RETRY_MIN_TIMEOUT_RATIO = 0.2;

export type ProviderSettings = {
  baseUrl: string;
  apiKey: string;
  model: string;
  transcriptionModel: string;
  /** For endpoints that reject `store: false`. */
  omitStoreField: boolean;
};

export type StructuredPrompt<Reply> = {
  instructions: string;
  responseFormat: AutoParseableResponseFormat<Reply>;
};

type SdkCall<Result> = (client: OpenAI, signal: AbortSignal) => Promise<Result>;

/** Both methods reject with `provider_error` or `provider_timeout` only. */
export type Provider = Pick<
  ProviderSettings,
  'model' | 'transcriptionModel'
> & {
  /** Runs `call`, which must pass `signal` to the SDK, with one retry. */
  runCall: <Result>(call: SdkCall<Result>) => Promise<Result>;
  /** Sends `input` as the user message and returns the validated reply. */
  requestStructuredReply: <Reply>(
    prompt: StructuredPrompt<Reply>,
    input: string,
  ) => Promise<Reply>;
};

export type ChatProvider = Pick<Provider, 'model' | 'requestStructuredReply'>;

/** Converts `replySchema` to JSON Schema, so call it once, at module level. */
export function createStructuredPrompt<Reply>(
  name: string,
  instructions: string,
  replySchema: z.ZodType<Reply>,
): StructuredPrompt<Reply> {
  const responseFormat = zodResponseFormat(replySchema, name);
  // Some compatible endpoints reject this keyword.
  delete responseFormat.json_schema.schema?.$schema;
  return { instructions, responseFormat };
}

/** Returns null when a second attempt would fail in the same way. */
function getRetryDelayMs(error: unknown): number | null {
  if (error instanceof APIConnectionError) {
    return DEFAULT_RETRY_DELAY_MS;
  }
  if (!(error instanceof APIError) || error.status === undefined) {
    return null;
  }
  if (error.status !== 408 && error.status !== 429 && error.status < 500) {
    return null;
  }
  const retryAfterSec = parseFloat(error.headers?.get('retry-after') ?? '');
  return retryAfterSec >= 0 ? retryAfterSec * 1000 : DEFAULT_RETRY_DELAY_MS;
}

class EmptyReplyError extends Error {}

function createSdkClient({ baseUrl, apiKey }: ProviderSettings): OpenAI {
  // The SDK falls back to OpenAI's address, and to OPENAI_* variables for
  // every option that is left out.
  if (!URL.canParse(baseUrl)) {
    throw new Error('ProviderSettings.baseUrl must be an absolute URL');
  }
  return new OpenAI({
    baseURL: baseUrl,
    apiKey,
    adminAPIKey: null,
    organization: null,
    project: null,
    webhookSecret: null,
    maxRetries: 0,
    logLevel: 'off',
  });
}

export function createProvider(
  settings: ProviderSettings,
  timeoutMs: number = OPERATION_TIMEOUT_MS,
): Provider {
  const client = createSdkClient(settings);

  async function callWithRetry<Result>(
    call: SdkCall<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const retryDeadlineMs =
      performance.now() + timeoutMs * (1 - RETRY_MIN_TIMEOUT_RATIO);
    try {
      return await call(client, signal);
    } catch (error) {
      const delayMs = getRetryDelayMs(error);
      if (delayMs === null || performance.now() + delayMs > retryDeadlineMs) {
        throw error;
      }
      await sleep(delayMs, undefined, { signal });
      return call(client, signal);
    }
  }

  async function runCall<Result>(call: SdkCall<Result>): Promise<Result> {
    // The SDK's own `timeout` does not cover the response body.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await callWithRetry(call, controller.signal);
    } catch (error) {
      throw controller.signal.aborted
        ? new ApiError(
            'provider_timeout',
            'The assistant took too long. Try again.',
          )
        : new ApiError(
            'provider_error',
            'The assistant is not available right now. Try again.',
            { cause: error },
          );
    } finally {
      clearTimeout(timer);
    }
  }

  function requestStructuredReply<Reply>(
    prompt: StructuredPrompt<Reply>,
    input: string,
  ): Promise<Reply> {
    return runCall(async ({ chat }, signal) => {
      const completion = await chat.completions.parse(
        {
          model: settings.model,
          messages: [
            { role: 'system', content: prompt.instructions },
            { role: 'user', content: input },
          ],
          response_format: prompt.responseFormat,
          store: settings.omitStoreField ? undefined : false,
        },
        { signal },
      );
      // The SDK gives null for a refusal and for empty content.
      const reply = completion.choices[0]?.message.parsed;
      if (!reply) {
        throw new EmptyReplyError();
      }
      return reply;
    });
  }

  const { model, transcriptionModel } = settings;
  return { model, transcriptionModel, runCall, requestStructuredReply };
}
