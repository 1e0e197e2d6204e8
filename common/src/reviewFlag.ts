import type { ReviewFlag } from './schemas/proposals';

/** Returns a flag that is raised when `reviewReason` is not null. */
export function createReviewFlag(reviewReason: string | null): ReviewFlag {
  return { needsReview: reviewReason !== null, reviewReason };
}
