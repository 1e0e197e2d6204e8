import type { LoginBody } from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { CodeForm } from '../../components/account/CodeForm';
import { RequestErrorBanner } from '../../components/account/RequestErrorBanner';
import { useCodeRequest } from '../../components/account/useCodeRequest';
import { Button } from '../../components/controls/Button';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useSessionManager } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { SignInFields } from './SignInFields';
import { SignInLayout } from './SignInLayout';
import { SETTINGS_BY_MODE, type SignInMode } from './signInModes';
import { SignOutReasonBanner } from './SignOutReasonBanner';
import { TextLink } from './TextLink';

export function SignInFlow(): ReactElement {
  const sessionManager = useSessionManager();
  const codeRequest = useCodeRequest();
  const { isSubmitting, error, runAction, clearError } = useSubmission();
  const [mode, setMode] = useState<SignInMode>('password');
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);
  const { title, description, submitLabel, passwordKind, schema } =
    SETTINGS_BY_MODE[mode];
  const form = useForm<LoginBody>({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });

  async function sendForm(values: LoginBody): Promise<void> {
    if (mode === 'password') {
      await sessionManager.signInWithPassword(values);
    } else if (mode === 'signUp') {
      await sessionManager.signUp(values);
    } else {
      await codeRequest.requestCode(values.email);
      setIsAwaitingCode(true);
    }
  }

  const submitForm = form.handleSubmit(values =>
    runAction(() => sendForm(values)),
  );

  function signInWithCode(code: string): Promise<void> {
    return sessionManager.signInWithCode({
      email: codeRequest.email,
      code,
      isPasswordForgotten: mode === 'forgotPassword',
    });
  }

  function changeMode(nextMode: SignInMode): void {
    if (!isSubmitting) {
      setMode(nextMode);
      clearError();
      form.reset(undefined, { keepValues: true });
    }
  }

  if (isAwaitingCode) {
    return (
      <SignInLayout
        title="Check your email"
        onBack={() => setIsAwaitingCode(false)}
      >
        <CodeForm codeRequest={codeRequest} onSubmit={signInWithCode} />
      </SignInLayout>
    );
  }

  const isPasswordMode = mode === 'password';
  return (
    <SignInLayout
      title={title}
      description={description}
      onBack={isPasswordMode ? undefined : () => changeMode('password')}
    >
      {isPasswordMode && <SignOutReasonBanner />}
      <SignInFields
        form={form}
        passwordKind={passwordKind}
        onSubmit={submitForm}
      />
      {isPasswordMode && (
        <TextLink
          label="Forgot password?"
          onPress={() => changeMode('forgotPassword')}
          style={styles.forgotLink}
        />
      )}
      {hasErrorCode(error, 'email_taken') ? (
        <InlineBanner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Sign in', onPress: () => changeMode('password') }}
        />
      ) : (
        <RequestErrorBanner error={error} onRetry={submitForm} />
      )}
      <View style={styles.actions}>
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        {isPasswordMode && (
          <>
            <Button
              label="Email me a code"
              variant="secondary"
              onPress={() => changeMode('code')}
            />
            <TextLink
              prompt="New here?"
              label="Create an account"
              onPress={() => changeMode('signUp')}
            />
          </>
        )}
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  // The link's touch target takes up most of the gaps around it.
  forgotLink: { alignSelf: 'flex-end', marginTop: -16, marginBottom: -12 },
  actions: { gap: 8 },
});
