import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function FilingResultScreen(): ReactElement {
  return <ScrollScreen title="FilingResult">{null}</ScrollScreen>;
}
