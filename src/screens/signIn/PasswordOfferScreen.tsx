import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PasswordResetForm } from '../../components/account/PasswordResetForm';
import { Button } from '../../components/controls/Button';
import { showToast } from '../../components/overlays/toast';
import { AppText } from '../../components/primitives/AppText';
import { useAppDispatch } from '../../hooks/useStore';
import { type PasswordOffer, passwordOfferDismissed } from '../../store';
import { SignInLayout } from './SignInLayout';

const INTRODUCTIONS_BY_OFFER: Record<PasswordOffer, string> = {
  forgotten:
    'You’re signed in. Saving a new password signs you out on your other devices.',
  removed:
    'You’re signed in. Your old password was set before you confirmed this email, so we removed it to keep your account safe.',
};

type Props = { offer: PasswordOffer; email: string };

export function PasswordOfferScreen({ offer, email }: Props): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <SignInLayout title="Set a new password">
      <PasswordResetForm
        email={email}
        introduction={
          <AppText
            variant="callout"
            color="textMuted"
            style={styles.introduction}
          >
            {INTRODUCTIONS_BY_OFFER[offer]}
          </AppText>
        }
        onSaved={() => showToast('Password saved')}
      />
      <Button
        label="Not now"
        variant="text"
        onPress={() => dispatch(passwordOfferDismissed())}
        style={styles.dismissButton}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: -10, textAlign: 'center' },
  dismissButton: { marginTop: -12 },
});
