import type { Filing, TextSpan } from '@curbnote/common';

export function listFiledItems(
  filing: Filing,
): { sourceSpan: TextSpan | null }[] {
  return [...filing.factChanges, ...filing.tasks, ...filing.taskChanges];
}

export function listFiledSpans(filings: Filing[]): TextSpan[] {
  return filings.flatMap(listFiledItems).flatMap(item => item.sourceSpan ?? []);
}
