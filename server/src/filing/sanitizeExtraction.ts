import {
  CLIENT_NAME_MAX_LENGTH,
  NOTE_MAX_PROPOSAL_COUNT,
  normalizeName,
  PROPOSAL_MAX_ITEM_COUNT,
  replaceUnstorableCharacters,
} from '@curbnote/common';
import type { ExtractedMention, Extraction } from '../ai/NoteExtractor';
import { truncateText } from './text/truncateText';

const NULLABLE_FIELDS = new Set([
  'name',
  'passage',
  'amountText',
  'dueText',
  'estimatedDue',
  'taskId',
]);
const PRONOUN = /^(?:she|he|they|her|him|them|(?:the |my )?clients?)$/i;

function sanitizeField(fieldName: string, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  const text = replaceUnstorableCharacters(value).trim();
  const isBlank = text === '' || text === 'null';
  return isBlank && NULLABLE_FIELDS.has(fieldName) ? null : text;
}

function sanitizeName(name: string | null): string | null {
  if (name === null || PRONOUN.test(name) || normalizeName(name).length === 0) {
    return null;
  }
  return truncateText(name, CLIENT_NAME_MAX_LENGTH);
}

/** Makes a model's reply storable, and replaces task references with ids. */
export function sanitizeExtraction(
  extraction: Extraction,
  taskIdsByReference: Map<string, string>,
): ExtractedMention[] {
  const mentions: ExtractedMention[] = JSON.parse(
    JSON.stringify(extraction.mentions.slice(0, NOTE_MAX_PROPOSAL_COUNT)),
    sanitizeField,
  );
  return mentions.map(mention => ({
    ...mention,
    name: sanitizeName(mention.name),
    facts: mention.facts.slice(0, PROPOSAL_MAX_ITEM_COUNT),
    tasks: mention.tasks.slice(0, PROPOSAL_MAX_ITEM_COUNT),
    taskChanges: mention.taskChanges
      .slice(0, PROPOSAL_MAX_ITEM_COUNT)
      .map(change => ({
        ...change,
        taskId:
          taskIdsByReference.get(change.taskId?.toLowerCase() ?? '') ?? null,
      })),
  }));
}
