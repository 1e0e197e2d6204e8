export type LanguageModel = { modelVersion: string };
