import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function AskScreen(): ReactElement {
  return <ScrollScreen title="Ask">{null}</ScrollScreen>;
}
