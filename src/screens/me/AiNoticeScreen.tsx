import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function AiNoticeScreen(): ReactElement {
  return <ScrollScreen title="AiNotice">{null}</ScrollScreen>;
}
