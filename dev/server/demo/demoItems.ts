import type { FactKey } from '@curbnote/common';
import type {
  ExtractedFact,
  ExtractedTask,
} from '../../../server/src/ai/NoteExtractor';

/** A note, and what a model would extract from it. */
export type DemoNote = {
  clientName: string;
  ageDays: number;
  text: string;
  facts: ExtractedFact[];
  tasks: ExtractedTask[];
};

export function buildFact(
  key: FactKey,
  label: string,
  value: string,
  sourceText: string,
): ExtractedFact {
  return {
    sourceText,
    key,
    label,
    operation: 'set',
    value,
    amountText: null,
    estimatedAmount: null,
  };
}

export function buildAmountFact(
  key: FactKey,
  label: string,
  amountText: string,
  sourceText: string,
): ExtractedFact {
  return { ...buildFact(key, label, amountText, sourceText), amountText };
}

export function buildBudget(
  amountText: string,
  sourceText: string,
): ExtractedFact {
  return buildAmountFact('budget', 'Budget', amountText, sourceText);
}

export function buildArea(value: string): ExtractedFact {
  return buildFact('area', 'Area', value, value);
}

export function buildTiming(value: string, sourceText: string): ExtractedFact {
  return buildFact('timing', 'Timing', value, sourceText);
}

export function buildPreference(label: string, value: string): ExtractedFact {
  return buildFact('preference', label, value, value.toLowerCase());
}

/** In the note, `dueText` directly follows `actionText`. */
export function buildTask(
  title: string,
  actionText: string,
  dueText: string | null = null,
): ExtractedTask {
  const sourceText = dueText ? `${actionText} ${dueText}` : actionText;
  return { sourceText, title, dueText, estimatedDue: null };
}
