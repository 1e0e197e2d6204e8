import { SIGN_IN_CODE_LENGTH } from '@curbnote/common';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import {
  BAR_MAX_FONT_SCALE,
  createThemedHook,
  RADIUS,
  TYPOGRAPHY,
} from '../../theme';

type Props = { code: string; onChangeCode: (code: string) => void };

/** Keeps the digits of `text`. A whole pasted code replaces `previousCode`. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  const code = addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}

/** A controlled OtpInput. On its own it rejects a pasted "123 456". */
export function CodeField({ code, onChangeCode }: Props): ReactElement {
  const theme = useInputTheme();
  const inputRef = useRef<OtpInputRef>(null);

  useLayoutEffect(() => inputRef.current?.setValue(code), [code]);

  function handleChangeText(text: string): void {
    const nextCode = parseCode(text, code);
    if (nextCode !== code) {
      onChangeCode(nextCode);
    }
  }

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      hideStick
      theme={theme}
      textProps={{ maxFontSizeMultiplier: BAR_MAX_FONT_SCALE }}
      textInputProps={{
        'aria-label': `${SIGN_IN_CODE_LENGTH}-digit code`,
        // The library's Android hint is for SMS. iOS reads its `textContentType`.
        autoComplete: 'email-otp',
        value: code,
        onChangeText: handleChangeText,
        maxLength: undefined,
      }}
    />
  );
}

const useInputTheme = createThemedHook(palette =>
  StyleSheet.create({
    containerStyle: { gap: 8 },
    pinCodeContainerStyle: {
      flex: 1,
      height: 56,
      borderColor: palette.border,
      borderRadius: RADIUS.input,
      backgroundColor: palette.inputFill,
    },
    focusedPinCodeContainerStyle: {
      borderWidth: 2,
      borderColor: palette.primary,
    },
    pinCodeTextStyle: { ...TYPOGRAPHY.greeting, color: palette.text },
  }),
);
