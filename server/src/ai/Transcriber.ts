/** Holds no name, amount or date, so that an echo of it can file nothing. */
export const TRANSCRIPTION_PROMPT =
  'A real estate agent dictates a memo about buyers, sellers, budgets, showings and follow-ups.';

export type Transcriber = {
  /** The name of `audio` has the extension of its container. */
  transcribeAudio: (audio: File) => Promise<string>;
};
