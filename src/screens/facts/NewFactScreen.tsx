import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function NewFactScreen(): ReactElement {
  return <ScrollScreen title="NewFact">{null}</ScrollScreen>;
}
