import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function ClientsScreen(): ReactElement {
  return <ScrollScreen title="Clients">{null}</ScrollScreen>;
}
