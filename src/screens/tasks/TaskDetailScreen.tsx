import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function TaskDetailScreen(): ReactElement {
  return <ScrollScreen title="TaskDetail">{null}</ScrollScreen>;
}
