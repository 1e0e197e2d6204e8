import type { LoginBody } from '@curbnote/common';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  PasswordField,
  type PasswordKind,
} from '../../components/account/PasswordField';
import { FormTextField } from '../../components/forms/FormTextField';

type Props = {
  form: UseFormReturn<LoginBody>;
  passwordKind: PasswordKind | null;
  onSubmit: () => void;
};

export function SignInFields({
  form,
  passwordKind,
  onSubmit,
}: Props): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        // iOS pairs a saved password with a `username` field.
        textContentType={passwordKind ? 'username' : 'emailAddress'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={passwordKind ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={
          passwordKind ? () => form.setFocus('password') : onSubmit
        }
      />
      {passwordKind && (
        <PasswordField
          // Password managers read the autofill hints when a field mounts.
          key={passwordKind}
          control={form.control}
          name="password"
          label="Password"
          kind={passwordKind}
          returnKeyType="go"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
