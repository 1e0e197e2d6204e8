import {
  loginBodySchema,
  setPasswordBodySchema,
  type SetPasswordBody,
} from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { PasswordField } from '../../components/account/PasswordField';
import { RequestErrorBanner } from '../../components/account/RequestErrorBanner';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/primitives/AppText';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { setPassword } from '../../store';

const formSchema = setPasswordBodySchema.extend({
  currentPassword: loginBodySchema.shape.password,
});

type Props = { onSaved: () => void; onForgotPassword: () => void };

export function ChangePasswordForm({
  onSaved,
  onForgotPassword,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const submission = useSubmission();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword(body: SetPasswordBody): Promise<void> {
    try {
      await dispatch(setPassword(body));
      onSaved();
    } catch (error) {
      if (!hasErrorCode(error, 'wrong_credentials')) {
        throw error;
      }
      setError(
        'currentPassword',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  const submitForm = handleSubmit(body =>
    submission.runAction(() => savePassword(body)),
  );

  return (
    <>
      <AppText variant="callout" color="textMuted">
        Changing your password signs you out on your other devices.
      </AppText>
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        kind="current"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        kind="new"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={submission.error} onRetry={submitForm} />
      <View>
        <Button
          label="Save password"
          isLoading={submission.isSubmitting}
          onPress={submitForm}
        />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={onForgotPassword}
        />
      </View>
    </>
  );
}
