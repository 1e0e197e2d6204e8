import {
  type CreateFactBody,
  FACT_VALUE_MAX_LENGTH,
  type FactKey,
  type FactValue,
  formatMoney,
  parseFactValue,
  RANGE_SEPARATOR,
} from '@curbnote/common';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrency } from '../../store';
import { FormTextField } from '../forms/FormTextField';
import { InlineBanner } from '../status/InlineBanner';

const PLACEHOLDERS_BY_KEY: Record<FactKey, string> = {
  budget: 'e.g. 850K or 3,000 a month',
  timing: 'e.g. Before school starts',
  area: 'Neighborhoods or towns',
  preference: 'e.g. Big enough for a pool',
  other: 'e.g. Pre-approved with First Bank',
};

type Props = {
  /** From `useFactForm`. */
  control: Control<CreateFactBody>;
  autoFocus?: boolean;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
};

function formatAmountHint(factValue: FactValue): string | undefined {
  const money = formatMoney(factValue);
  if (money === null) {
    return undefined;
  }
  // The amount of a range is its upper bound.
  return factValue.value.includes(RANGE_SEPARATOR)
    ? `Read as up to ${money}`
    : `Read as ${money}`;
}

/** A fact's value, with the amount that is parsed from it while it is typed. */
export function FactValueField({
  control,
  autoFocus,
  onSubmit,
}: Props): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const [key, label, value] = useWatch({
    control,
    name: ['key', 'label', 'value'],
  });
  const parsedValue =
    value.trim().length > FACT_VALUE_MAX_LENGTH
      ? undefined
      : parseFactValue(value, { key, label, currency });
  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="value"
        label="Value"
        placeholder={PLACEHOLDERS_BY_KEY[key]}
        hint={parsedValue && formatAmountHint(parsedValue)}
        autoFocus={autoFocus}
        multiline={key !== 'budget'}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => onSubmit?.()}
      />
      {parsedValue?.reviewReason ? (
        <InlineBanner tone="warning" message={parsedValue.reviewReason} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
