import { PASSWORD_MIN_LENGTH } from '@curbnote/common';
import { type ReactElement, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { IconButton } from '../controls/IconButton';
import { FormTextField } from '../forms/FormTextField';
import type { TextFieldProps } from '../forms/TextField';

const FIELD_PROPS_BY_KIND = {
  current: { autoComplete: 'current-password' },
  new: {
    autoComplete: 'new-password',
    passwordRules: `minlength: ${PASSWORD_MIN_LENGTH};`,
    hint: `At least ${PASSWORD_MIN_LENGTH} characters.`,
  },
} satisfies Record<string, Partial<TextFieldProps>>;

export type PasswordKind = keyof typeof FIELD_PROPS_BY_KIND;

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** A password manager fills in a `current` password and suggests a `new` one. */
  kind: PasswordKind;
};

export function PasswordField<Values extends FieldValues>({
  kind,
  ...fieldProps
}: Props<Values>): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...FIELD_PROPS_BY_KIND[kind]}
      {...fieldProps}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
