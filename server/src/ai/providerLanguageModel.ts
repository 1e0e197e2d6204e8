import { EXTRACTION_PROMPT, formatExtractionInput } from './extractionPrompt';
import type { LanguageModel } from './LanguageModel';
import type { ChatProvider } from './provider';
import { createProviderQuestionAnswerer } from './questions/providerQuestionAnswerer';

export function createProviderLanguageModel(
  provider: ChatProvider,
): LanguageModel {
  return {
    modelVersion: provider.model,
    extractNote: request =>
      provider.requestStructuredReply(
        EXTRACTION_PROMPT,
        formatExtractionInput(request),
      ),
    ...createProviderQuestionAnswerer(provider),
  };
}
