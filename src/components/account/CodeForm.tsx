import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@curbnote/common';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/errors';
import { useSubmission } from '../../hooks/useSubmission';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { InlineBanner } from '../status/InlineBanner';
import { CodeField } from './CodeField';
import { RequestErrorBanner } from './RequestErrorBanner';
import { ResendCodeButton } from './ResendCodeButton';
import type { CodeRequest } from './useCodeRequest';

type Props = {
  codeRequest: CodeRequest;
  onSubmit: (code: string) => Promise<void>;
};

/** Takes an emailed code, and submits it at its last digit. */
export function CodeForm({ codeRequest, onSubmit }: Props): ReactElement {
  const { email, resendAtMs, requestCode } = codeRequest;
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const verification = useSubmission();
  const resend = useSubmission();

  function verifyCode(completeCode: string): void {
    setIsResent(false);
    resend.clearError();
    verification.runAction(async () => {
      try {
        await onSubmit(completeCode);
      } catch (error) {
        if (hasErrorCode(error, 'wrong_credentials')) {
          setCode('');
        }
        throw error;
      }
    });
  }

  function handleChangeCode(nextCode: string): void {
    if (verification.isSubmitting) {
      return;
    }
    setCode(nextCode);
    verification.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function resendCode(): void {
    verification.clearError();
    resend.runAction(async () => {
      setIsResent(false);
      await requestCode(email);
      setCode('');
      setIsResent(true);
    });
  }

  return (
    <View style={styles.form}>
      <AppText variant="callout" color="textMuted" style={styles.instructions}>
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
        <AppText variant="calloutStrong">{email}</AppText>
        {'\n'}It works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <CodeField code={code} onChangeCode={handleChangeCode} />
      <RequestErrorBanner
        error={verification.error}
        onRetry={() => verifyCode(code)}
      />
      <RequestErrorBanner error={resend.error} onRetry={resendCode} />
      {isResent && (
        <InlineBanner
          tone="success"
          message="New code sent. If you don’t see it, check your spam folder."
        />
      )}
      <View>
        <Button
          label="Continue"
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isSubmitting}
          onPress={() => verifyCode(code)}
        />
        <ResendCodeButton
          resendAtMs={resendAtMs}
          isLoading={resend.isSubmitting}
          onPress={resendCode}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
  instructions: { textAlign: 'center' },
});
