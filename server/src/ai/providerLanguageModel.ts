import { EXTRACTION_PROMPT, formatExtractionInput } from './extractionPrompt';
import type { LanguageModel } from './LanguageModel';
import type { Provider } from './provider';
import { createProviderQuestionAnswerer } from './questions/providerQuestionAnswerer';

export function createProviderLanguageModel(provider: Provider): LanguageModel {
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
