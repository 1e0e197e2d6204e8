import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { AiConsentScreen } from '../screens/signIn/AiConsentScreen';
import { PasswordOfferScreen } from '../screens/signIn/PasswordOfferScreen';
import { selectNeedsAiNotice, selectPasswordOffer, selectUser } from '../store';
import { RootNavigator } from './RootNavigator';

export function SignedInRouter(): ReactElement {
  const email = useAppSelector(state => selectUser(state)?.email);
  const passwordOffer = useAppSelector(selectPasswordOffer);
  const needsAiNotice = useAppSelector(selectNeedsAiNotice);

  if (passwordOffer !== null && email !== undefined) {
    return <PasswordOfferScreen offer={passwordOffer} email={email} />;
  }
  return needsAiNotice ? <AiConsentScreen /> : <RootNavigator />;
}
