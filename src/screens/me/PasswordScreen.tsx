import { type ReactElement, useState } from 'react';
import { PasswordResetForm } from '../../components/account/PasswordResetForm';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { showToast } from '../../components/overlays/toast';
import { AppText } from '../../components/primitives/AppText';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectUser } from '../../store';
import { ChangePasswordForm } from './ChangePasswordForm';

export function PasswordScreen({
  navigation,
}: RootScreenProps<'Password'>): ReactElement {
  const user = useAppSelector(selectUser);
  const [isResetting, setIsResetting] = useState(user?.hasPassword === false);

  function handleSaved(): void {
    showToast('Password saved');
    // The agent may have left while the request was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (user !== null && isResetting) {
    return (
      <ScrollScreen title="Set a password" onBack={navigation.goBack}>
        <PasswordResetForm
          email={user.email}
          introduction={
            <AppText variant="callout" color="textMuted">
              We may email you a code to confirm it’s you. Saving a password
              signs you out on your other devices.
            </AppText>
          }
          onSaved={handleSaved}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title="Change password" onBack={navigation.goBack}>
      <ChangePasswordForm
        onSaved={handleSaved}
        onForgotPassword={() => setIsResetting(true)}
      />
    </ScrollScreen>
  );
}
