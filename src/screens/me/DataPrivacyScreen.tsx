import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function DataPrivacyScreen(): ReactElement {
  return <ScrollScreen title="DataPrivacy">{null}</ScrollScreen>;
}
