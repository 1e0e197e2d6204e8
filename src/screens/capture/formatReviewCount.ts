import { formatCount } from '../../utils/formatCount';

/** "1 note needs review", "3 notes need review". */
export function formatReviewCount(noteCount: number): string {
  const verb = noteCount === 1 ? 'needs' : 'need';
  return `${formatCount(noteCount, 'note')} ${verb} review`;
}
