import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function NewTaskScreen(): ReactElement {
  return <ScrollScreen title="NewTask">{null}</ScrollScreen>;
}
