import type { Client } from '@curbnote/common';
import { type ReactElement, useMemo, useState } from 'react';
import { ClientChooserSheet } from '../../components/clients/ClientChooserSheet';
import { ClientNameDialog } from '../../components/clients/ClientNameDialog';
import { formatClientSummary } from '../../components/clients/formatClientSummary';
import { CircleButton } from '../../components/controls/CircleButton';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { renameClient, selectClients } from '../../store';
import { listMergeCandidateIds } from './listMergeCandidateIds';

type Overlay = 'menu' | 'rename' | 'mergeChooser' | 'delete';

type Props = {
  client: Client;
  onMerge: (targetClientId: string) => Promise<void>;
  onDelete: () => Promise<void>;
};

function formatMergeMessage(client: Client, targetClient: Client): string {
  const summary = formatClientSummary(targetClient);
  const targetName = summary
    ? `${targetClient.name} (${summary})`
    : targetClient.name;
  return `Everything about ${client.name} moves to ${targetName}. Where both have the same detail, the newer value becomes current. This can’t be undone.`;
}

/** The header button that renames, merges or deletes `client`. */
export function ClientMenu({ client, onMerge, onDelete }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const clients = useAppSelector(selectClients);
  const candidateIds = useMemo(
    () => listMergeCandidateIds(clients, client.name),
    [clients, client.name],
  );
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [targetClient, setTargetClient] = useState<Client | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <CircleButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Client options"
        onPress={() => setOverlay('menu')}
      />
      <OptionSheet
        title={client.name}
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        options={[
          {
            label: 'Rename',
            icon: 'create-outline',
            onSelect: () => setOverlay('rename'),
          },
          {
            label: 'Merge into another client',
            icon: 'git-merge-outline',
            onSelect: () => setOverlay('mergeChooser'),
          },
          {
            label: 'Delete client',
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: () => setOverlay('delete'),
          },
        ]}
      />
      <ClientChooserSheet
        title="Merge into"
        isVisible={overlay === 'mergeChooser'}
        candidateIds={candidateIds}
        excludedClientId={client.id}
        onSelect={setTargetClient}
        onClose={closeOverlay}
      />
      {overlay === 'rename' && (
        <ClientNameDialog
          client={client}
          onSubmit={name => dispatch(renameClient(client.id, name))}
          onClose={closeOverlay}
        />
      )}
      {targetClient && (
        <ConfirmDialog
          title="Merge these clients?"
          message={formatMergeMessage(client, targetClient)}
          confirmLabel="Merge"
          onConfirm={() => onMerge(targetClient.id)}
          onClose={() => setTargetClient(null)}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${client.name}?`}
          message="This erases their details, history, tasks and reminders, and the notes and recordings that are only about them. It can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={onDelete}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
