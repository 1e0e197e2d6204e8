import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function NeedsReviewScreen(): ReactElement {
  return <ScrollScreen title="NeedsReview">{null}</ScrollScreen>;
}
