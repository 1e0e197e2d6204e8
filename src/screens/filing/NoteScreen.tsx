import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function NoteScreen(): ReactElement {
  return <ScrollScreen title="Note">{null}</ScrollScreen>;
}
