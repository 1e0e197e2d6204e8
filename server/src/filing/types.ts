import type { ExtractedMention } from '../ai/NoteExtractor';

/** The note against which a model's reply is checked and resolved. */
export type NoteContext = {
  text: string;
  capturedAt: Date;
  timezone: string;
  currency: string;
};

/** A proposal's payload. Each `taskId` in it is a task's own id, or null. */
export type StoredMention = ExtractedMention & {
  /** The client that the mention matched when the note was extracted. */
  matchedClientId: string | null;
};
