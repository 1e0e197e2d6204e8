import { instantInputSchema } from '@curbnote/common';
import { DateTime } from 'luxon';
import type {
  BudgetRange,
  LocalTimeRange,
  SearchPlanReply,
} from '../../ai/questions/QuestionAnswerer';
import { ApiError } from '../../http/ApiError';
import type {
  BudgetFilter,
  ClientSearchPlan,
  TaskSearchPlan,
  TimeRange,
} from './SearchPlan';

function parseLocalTime(localTime: string, timeZone: string): DateTime {
  const time = DateTime.fromISO(localTime.replace(' ', 'T'), {
    zone: timeZone,
  });
  if (!instantInputSchema.safeParse(time.toISO()).success) {
    throw new ApiError(
      'provider_error',
      'The assistant misread the dates. Try again.',
    );
  }
  return time;
}

function convertTimeRange(
  { from, to }: LocalTimeRange,
  timeZone: string,
): TimeRange {
  const toUnit = to?.includes(':') ? 'minute' : 'day';
  return {
    from: from ? parseLocalTime(from, timeZone).toJSDate() : null,
    to: to ? parseLocalTime(to, timeZone).endOf(toUnit).toJSDate() : null,
  };
}

function convertToCents(amount: number | null): number | null {
  return amount === null
    ? null
    : Math.min(Math.max(Math.round(amount * 100), 0), Number.MAX_SAFE_INTEGER);
}

function convertBudgetRange({
  min,
  max,
  ...options
}: BudgetRange): BudgetFilter {
  return {
    ...options,
    minCents: convertToCents(min),
    maxCents: convertToCents(max),
  };
}

/** Converts a model's plan for a search across clients into values for SQL. */
export function convertPlanReply(
  { terms, budgetRange, dueRange, noteRange, hasSingleAnswer }: SearchPlanReply,
  timeZone: string,
): ClientSearchPlan | TaskSearchPlan {
  if (dueRange) {
    return {
      kind: 'task_search',
      terms,
      dueRange: convertTimeRange(dueRange, timeZone),
      hasSingleAnswer,
    };
  }
  // A budget with a bound always selects a list.
  const hasBudgetBound =
    (budgetRange?.min ?? budgetRange?.max ?? null) !== null;
  return {
    kind: 'client_search',
    terms,
    budget: budgetRange && convertBudgetRange(budgetRange),
    noteRange: noteRange && convertTimeRange(noteRange, timeZone),
    hasSingleAnswer: hasSingleAnswer && !hasBudgetBound,
  };
}
