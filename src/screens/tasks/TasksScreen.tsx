import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function TasksScreen(): ReactElement {
  return <ScrollScreen title="Tasks">{null}</ScrollScreen>;
}
