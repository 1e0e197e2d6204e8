import { createProvider } from '../../server/src/ai/provider';
import { createProviderLanguageModel } from '../../server/src/ai/providerLanguageModel';
import { createProviderTranscriber } from '../../server/src/ai/providerTranscriber';
import {
  readProviderSettings,
  readSmtpSettings,
} from '../../server/src/configuration';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer';
import type { Adapters } from './startDevServer';

const PROVIDER_VARIABLE_NAMES = [
  'AI_BASE_URL',
  'AI_API_KEY',
  'AI_MODEL',
  'AI_TRANSCRIPTION_MODEL',
];

/**
 * Returns the real adapters that `environment` configures. An incomplete
 * configuration throws, so that a typo does not select a stand-in silently.
 */
export function createConfiguredAdapters(
  environment: NodeJS.ProcessEnv,
): Partial<Adapters> {
  const adapters: Partial<Adapters> = {};
  if (PROVIDER_VARIABLE_NAMES.some(name => environment[name]?.trim())) {
    const provider = createProvider(readProviderSettings(environment));
    adapters.languageModel = createProviderLanguageModel(provider);
    adapters.transcriber = createProviderTranscriber(provider);
  }
  if (environment.SMTP_URL?.trim()) {
    adapters.mailer = createSmtpMailer(readSmtpSettings(environment));
  }
  return adapters;
}
