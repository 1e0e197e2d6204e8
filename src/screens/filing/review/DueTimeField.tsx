import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { AppText } from '../../../components/primitives/AppText';

type Props = {
  value: string | null;
  onChange: (value: string | null) => void;
};

/** An optional due time, labelled like the text fields of a dialog. */
export function DueTimeField({ value, onChange }: Props): ReactElement {
  return (
    <View>
      <AppText aria-hidden variant="section" color="textSecondary">
        Due
      </AppText>
      <DateTimeField
        label="Due"
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    </View>
  );
}
