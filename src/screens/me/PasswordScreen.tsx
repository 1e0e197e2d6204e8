import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function PasswordScreen(): ReactElement {
  return <ScrollScreen title="Password">{null}</ScrollScreen>;
}
