import { type ReactElement, useState } from 'react';
import { ClientChooserSheet } from '../../../components/clients/ClientChooserSheet';
import { DetailCard } from '../../../components/layout/DetailCard';
import { DetailRow } from '../../../components/layout/DetailRow';
import { createExistingClient, type FilingClient } from '../draft/filingClient';

type Props = { onAdd: (client: FilingClient) => void };

/** Files the note under a client that the assistant did not propose. */
export function AddClientButton({ onAdd }: Props): ReactElement {
  const [isChooserVisible, setIsChooserVisible] = useState(false);
  return (
    <>
      <DetailCard>
        <DetailRow
          icon="person-add-outline"
          label="Add another client"
          color="textSecondary"
          hasChevron={false}
          onPress={() => setIsChooserVisible(true)}
        />
      </DetailCard>
      <ClientChooserSheet
        title="Also file under"
        isVisible={isChooserVisible}
        onSelect={client => onAdd(createExistingClient(client))}
        onCreate={name => onAdd({ kind: 'new', name })}
        onClose={() => setIsChooserVisible(false)}
      />
    </>
  );
}
