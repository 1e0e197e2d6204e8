import { type Fact, formatMoney, RANGE_SEPARATOR } from '@curbnote/common';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { getValueVariant } from '../../components/facts/getValueVariant';
import { DetailRow } from '../../components/layout/DetailRow';
import { AppText } from '../../components/primitives/AppText';

type Props = { fact: Fact; onEdit: () => void };

export function CurrentValueRow({ fact, onEdit }: Props): ReactElement {
  // The amount of a range is only its upper bound.
  const money = fact.value.includes(RANGE_SEPARATOR) ? null : formatMoney(fact);
  return (
    <DetailRow
      accessory={
        <Button
          label="Edit"
          variant="secondary"
          shape="pill"
          onPress={onEdit}
        />
      }
    >
      <AppText
        testID="current-value"
        selectable
        variant={getValueVariant(fact.value)}
      >
        {fact.value}
      </AppText>
      {money !== null && (
        <AppText variant="caption" color="textMuted">
          {money}
        </AppText>
      )}
    </DetailRow>
  );
}
