import type { ReactElement } from 'react';
import { RootNavigator } from './RootNavigator';

export function SignedInRouter(): ReactElement {
  return <RootNavigator />;
}
