import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiNoticeCard } from '../../components/account/AiNoticeCard';
import { DeleteAccountDialog } from '../../components/account/DeleteAccountDialog';
import { RequestErrorBanner } from '../../components/account/RequestErrorBanner';
import { SignOutDialog } from '../../components/account/SignOutDialog';
import { Button } from '../../components/controls/Button';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { acknowledgeAiNotice } from '../../store';
import { SignInLayout } from './SignInLayout';

type DialogName = 'signOut' | 'deleteAccount';

/** An agent who declines cannot reach Me, so sign-out and deletion are here too. */
export function AiConsentScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isSubmitting, error, runAction } = useSubmission();
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function acknowledgeNotice(): void {
    runAction(() => dispatch(acknowledgeAiNotice()));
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
        <View style={styles.secondaryActions}>
          <Button
            label="Sign out"
            variant="text"
            onPress={() => setOpenDialog('signOut')}
          />
          <Button
            label="Delete account"
            variant="text"
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </View>
      </View>
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && (
        <DeleteAccountDialog onClose={closeDialog} />
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
