import type { Client, Fact, FactKey } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getValueVariant } from '../../components/facts/getValueVariant';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { AppText } from '../../components/primitives/AppText';
import { formatTimeSince } from '../../utils/dates';

const DISPLAYED_KEYS: FactKey[] = ['budget', 'timing', 'area'];

type Props = { client: Client; now: Date };

/** Budget, timing and area, with a row that adds each missing one. */
export function KeyFactsCard({ client, now }: Props): ReactElement {
  const navigation = useNavigation();

  function renderFact(fact: Fact): ReactElement {
    return (
      <DetailRow
        key={fact.key}
        caption={`${fact.label} · noted ${formatTimeSince(fact.updatedAt, now)}`}
        accessibilityLabel={`${fact.label}: ${fact.value}`}
        onPress={() => navigation.navigate('FactDetail', { factId: fact.id })}
      >
        <AppText
          variant={
            fact.key === 'budget' ? getValueVariant(fact.value) : 'bodyStrong'
          }
          numberOfLines={3}
        >
          {fact.value}
        </AppText>
      </DetailRow>
    );
  }

  function renderMissingFact(factKey: FactKey): ReactElement {
    return (
      <DetailRow
        key={factKey}
        icon="add"
        label={`Add ${factKey}`}
        color="textMuted"
        hasChevron={false}
        onPress={() =>
          navigation.navigate('NewFact', { clientId: client.id, factKey })
        }
      />
    );
  }

  return (
    <DetailCard>
      {DISPLAYED_KEYS.map(factKey => {
        const fact = client.facts.find(({ key }) => key === factKey);
        return fact ? renderFact(fact) : renderMissingFact(factKey);
      })}
    </DetailCard>
  );
}
