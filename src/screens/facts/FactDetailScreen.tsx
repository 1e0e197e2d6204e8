import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function FactDetailScreen(): ReactElement {
  return <ScrollScreen title="FactDetail">{null}</ScrollScreen>;
}
