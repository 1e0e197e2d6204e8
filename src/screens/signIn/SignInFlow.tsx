import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';

export function SignInFlow(): ReactElement {
  return <AppText>Sign in</AppText>;
}
