import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function ClientDetailScreen(): ReactElement {
  return <ScrollScreen title="ClientDetail">{null}</ScrollScreen>;
}
