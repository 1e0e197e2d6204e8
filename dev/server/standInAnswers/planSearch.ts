import { findAmounts, normalizeName } from '@curbnote/common';
import type { DateTime } from 'luxon';
import {
  type BudgetRange,
  type LocalTimeRange,
  type SearchPlanReply,
  type SearchPlanRequest,
} from '../../../server/src/ai/questions/QuestionAnswerer';
import { WEEKDAYS } from '../../../server/src/filing/dueTime/vocabulary';
import { parseModelTime, parseQuestion } from './parseQuestion';

/** "Dana Ruiz's" and "does Dana", but not the "What's" that opens a question. */
const NAME =
  /(?<= )(?!today|tomorrow|week)(?:\p{Lu}\p{L}+ )?\p{L}+(?=['’]s\b)|(?<=\b(?:is|does|did|owe|me on) )\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)?/gu;

function createPeriod(
  time: DateTime,
  unit: 'day' | 'week' | 'month',
): LocalTimeRange {
  return {
    from: time.startOf(unit).toISODate(),
    to: time.endOf(unit).toISODate(),
  };
}

function parseDueRange(text: string, currentTime: string): LocalTimeRange {
  const now = parseModelTime(currentTime);
  const weekday = WEEKDAYS.findIndex(name => text.includes(name)) + 1;
  const unit = (['week', 'month'] as const).find(name => text.includes(name));
  if (text.includes('overdue')) {
    return { from: null, to: now.toISO({ includeOffset: false }) };
  }
  if (weekday > 0) {
    return createPeriod(
      now.plus({ day: (weekday - now.weekday + 7) % 7 }),
      'day',
    );
  }
  if (unit || /\b(?:today|tonight|tomorrow)\b/.test(text)) {
    const offset = /\b(?:next|tomorrow)\b/.test(text) ? 1 : 0;
    return createPeriod(now.plus({ [unit ?? 'day']: offset }), unit ?? 'day');
  }
  return { from: null, to: null };
}

function parseBudgetRange(text: string): BudgetRange | null {
  const found = findAmounts(text, { currency: 'USD' });
  const [first, second] = found.map(
    ({ amountCents }) => (amountCents ?? 0) / 100,
  );
  const createRange = (
    min: number | null,
    max: number | null,
  ): BudgetRange => ({
    min,
    max,
    isMonthly: /\b(?:month|mo|rent)\b/.test(text),
    isLowestFirst: /\b(?:lowest|smallest)\b/.test(text),
  });
  if (first === undefined) {
    return /est budget/.test(text) ? createRange(null, null) : null;
  }
  if (/\b(?:over|above|more than)\b/.test(text)) {
    return createRange(first + 1, null);
  }
  if (/\b(?:under|below|less than)\b/.test(text)) {
    return createRange(null, first - 1);
  }
  if (/\b(?:at least|afford|or more)\b/.test(text)) {
    return createRange(first, null);
  }
  return createRange(
    /\b(?:at most|up to|or less)\b/.test(text) ? null : first,
    second ?? first,
  );
}

export async function planSearch(
  request: SearchPlanRequest,
): Promise<SearchPlanReply> {
  const { text, topic, isCrossClient, hasSingleAnswer, keywords } =
    parseQuestion(request.question);
  const words = normalizeName(text);
  const names =
    request.question.match(NAME) ??
    request.possibleClientNames
      .flatMap(normalizeName)
      .filter(token => words.includes(token));
  const budgetRange = parseBudgetRange(text);
  return {
    isOutOfScope: topic === 'out_of_scope',
    clientNames: isCrossClient ? [] : names,
    terms: budgetRange ? [] : keywords,
    budgetRange,
    dueRange:
      topic === 'tasks' ? parseDueRange(text, request.currentTime) : null,
    noteRange: null,
    hasSingleAnswer,
  };
}
