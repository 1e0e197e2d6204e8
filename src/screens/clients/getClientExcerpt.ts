import type { Note, TextSpan } from '@curbnote/common';

type ClientExcerpt = {
  text: string;
  /** Null when `text` is the whole note, or joins separate passages of it. */
  span: TextSpan | null;
};

/** Returns the part of `note` that was filed under `clientId`. */
export function getClientExcerpt(note: Note, clientId: string): ClientExcerpt {
  const filing = note.filings.find(({ client }) => client?.id === clientId);
  const text = filing?.excerpt || note.text;
  const start = note.text.indexOf(text);
  const isPassage = start !== -1 && text !== note.text;
  return { text, span: isPassage ? { start, end: start + text.length } : null };
}
