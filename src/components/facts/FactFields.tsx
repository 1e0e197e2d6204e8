import {
  type CreateFactBody,
  FACT_KEYS,
  type FactKey,
  FIXED_FACT_LABELS,
} from '@curbnote/common';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { FormTextField } from '../forms/FormTextField';
import { FactValueField } from './FactValueField';

const FACT_KEY_NAMES: Record<FactKey, string> = {
  budget: 'Budget',
  timing: 'Timing',
  area: 'Area',
  preference: 'Preference',
  other: 'Other',
};

type Props = {
  /** From `useFactForm`. */
  control: Control<CreateFactBody>;
  /** Focuses the first text field. */
  autoFocus?: boolean;
  /** Called by the return key of the value field. */
  onSubmit?: () => void;
};

/** A fact's key, its label where the key has no fixed one, and its value. */
export function FactFields({
  control,
  autoFocus,
  onSubmit,
}: Props): ReactElement {
  const { field: keyField } = useController({ control, name: 'key' });
  const hasFixedLabel = keyField.value in FIXED_FACT_LABELS;
  return (
    <View style={styles.fields}>
      <ChipRow role="radiogroup" aria-label="Kind of detail">
        {FACT_KEYS.map(key => (
          <Chip
            key={key}
            label={FACT_KEY_NAMES[key]}
            isSelected={key === keyField.value}
            onPress={() => keyField.onChange(key)}
          />
        ))}
      </ChipRow>
      {!hasFixedLabel && (
        <FormTextField
          control={control}
          name="label"
          label="Label"
          placeholder={
            keyField.value === 'preference' ? 'e.g. Yard' : 'e.g. Financing'
          }
          autoFocus={autoFocus}
        />
      )}
      <FactValueField
        control={control}
        autoFocus={autoFocus && hasFixedLabel}
        onSubmit={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
});
