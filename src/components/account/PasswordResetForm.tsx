import type { ReactElement, ReactNode } from 'react';
import { Button } from '../controls/Button';
import { CodeForm } from './CodeForm';
import { PasswordField } from './PasswordField';
import { RequestErrorBanner } from './RequestErrorBanner';
import { usePasswordReset } from './usePasswordReset';

type Props = {
  email: string;
  /** Shown above the password field. */
  introduction?: ReactNode;
  onSaved: () => void;
};

/** Takes a new password, and an emailed code where the server needs one. */
export function PasswordResetForm({
  email,
  introduction,
  onSaved,
}: Props): ReactElement {
  const { control, submission, codeRequest, submitPassword, submitCode } =
    usePasswordReset(email, onSaved);

  if (codeRequest !== null) {
    return <CodeForm codeRequest={codeRequest} onSubmit={submitCode} />;
  }
  return (
    <>
      {introduction}
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        kind="new"
        returnKeyType="done"
        onSubmitEditing={submitPassword}
      />
      <RequestErrorBanner error={submission.error} onRetry={submitPassword} />
      <Button
        label="Save password"
        isLoading={submission.isSubmitting}
        onPress={submitPassword}
      />
    </>
  );
}
