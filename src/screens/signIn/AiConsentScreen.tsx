import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AiNoticeCard } from '../../components/account/AiNoticeCard';
import { RequestErrorBanner } from '../../components/account/RequestErrorBanner';
import { SignOutDialog } from '../../components/account/SignOutDialog';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { acknowledgeAiNotice } from '../../store';
import { SignInLayout } from './SignInLayout';

export function AiConsentScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isSubmitting, error, submit } = useSubmission();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  function acknowledgeNotice(): void {
    submit(() => dispatch(acknowledgeAiNotice()));
  }

  return (
    <SignInLayout title="Before your first note">
      <AiNoticeCard />
      <RequestErrorBanner error={error} onRetry={acknowledgeNotice} />
      <View>
        <Button
          label="Agree and continue"
          isLoading={isSubmitting}
          onPress={acknowledgeNotice}
        />
        <Button
          label="Sign out"
          variant="text"
          onPress={() => setIsSignOutVisible(true)}
        />
      </View>
      {isSignOutVisible && (
        <SignOutDialog onClose={() => setIsSignOutVisible(false)} />
      )}
    </SignInLayout>
  );
}
