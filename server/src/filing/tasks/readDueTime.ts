import type { TextSpan } from '@curbnote/common';
import type { ExtractedTask } from '../../ai/NoteExtractor';
import { parseLocalTime } from '../dueTime/localTime';
import { resolveDueTime } from '../dueTime/resolveDueTime';
import type { MentionScope } from '../text/sourceChecks';
import { checkDueContext } from './checkDueContext';

type CheckedDueTime = {
  dueAt: string | null;
  reviewReason: string | null;
};

function parseOrEstimateDueTime(
  { dueText, estimatedDue }: ExtractedTask,
  { capturedAt, timezone }: MentionScope,
  previousDueAt: string | null,
): CheckedDueTime {
  const parsed =
    dueText === null
      ? null
      : resolveDueTime(dueText, { capturedAt, timezone, previousDueAt });
  const estimate = parseLocalTime(estimatedDue, timezone);
  if (parsed === null) {
    return estimate === null
      ? { dueAt: null, reviewReason: dueText && 'Not read as a date' }
      : { dueAt: estimate, reviewReason: 'Best guess at the date' };
  }
  const conflictsWithEstimate = estimate !== null && estimate !== parsed.dueAt;
  return {
    dueAt: parsed.dueAt,
    reviewReason:
      parsed.reviewReason ??
      (conflictsWithEstimate
        ? 'This date can be read more than one way'
        : null),
  };
}

/** Resolves a task's due time. `previousDueAt` is that of a task being moved. */
export function readDueTime(
  task: ExtractedTask,
  sourceSpan: TextSpan | null,
  scope: MentionScope,
  previousDueAt: string | null = null,
): CheckedDueTime {
  const { dueAt, reviewReason } = parseOrEstimateDueTime(
    task,
    scope,
    previousDueAt,
  );
  return {
    dueAt,
    reviewReason:
      checkDueContext(task.dueText, sourceSpan, scope) ?? reviewReason,
  };
}
