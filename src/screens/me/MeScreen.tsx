import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function MeScreen(): ReactElement {
  return <ScrollScreen title="Me">{null}</ScrollScreen>;
}
