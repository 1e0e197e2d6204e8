import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function CaptureScreen(): ReactElement {
  return <ScrollScreen title="Capture">{null}</ScrollScreen>;
}
