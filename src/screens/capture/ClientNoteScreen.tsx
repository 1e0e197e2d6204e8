import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function ClientNoteScreen(): ReactElement {
  return <ScrollScreen title="ClientNote">{null}</ScrollScreen>;
}
