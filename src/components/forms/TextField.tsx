import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import {
  createThemedHook,
  MAX_FONT_SCALE,
  RADIUS,
  TYPOGRAPHY,
  usePalette,
} from '../../theme';
import { AppText } from '../primitives/AppText';

export type TextFieldProps = TextInputProps & {
  label: string;
  errorMessage?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** A button inside the field, at its right. */
  accessory?: ReactElement;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  errorMessage,
  hint,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const footnote = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="section" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          errorMessage !== undefined && styles.invalidFrame,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={footnote}
          placeholderTextColor={palette.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {accessory}
      </View>
      {footnote ? (
        <AppText
          aria-live="polite"
          variant="caption"
          color={errorMessage ? 'danger' : 'textMuted'}
        >
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.input,
      backgroundColor: palette.inputFill,
    },
    focusedFrame: { borderColor: palette.primary },
    invalidFrame: { borderColor: palette.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: 12,
      paddingVertical: 10,
      fontSize: TYPOGRAPHY.body.fontSize,
      color: palette.text,
    },
    multilineInput: { minHeight: 68, textAlignVertical: 'top' },
  }),
);
