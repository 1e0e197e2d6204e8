import {
  type Client,
  type ClientNameBody,
  clientNameBodySchema,
  normalizeText,
} from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAppSelector } from '../../hooks/useStore';
import { searchClients, selectClients } from '../../store';
import { createSubmitHandler } from '../forms/createSubmitHandler';
import { FormTextField } from '../forms/FormTextField';
import { Dialog } from '../overlays/Dialog';

type Props = {
  /** The client to rename. Without one, the dialog names a new client. */
  client?: Client;
  /** The name to correct, of a new client that is created later. */
  proposedName?: string;
  /** A rejection is shown in the dialog, which keeps the typed name. */
  onSubmit: (name: string) => Promise<unknown> | void;
  onClose: () => void;
};

function listClientsByName(clients: Client[], name: string): Client[] {
  const normalizedName = normalizeText(name);
  return searchClients(clients, name).filter(
    client => normalizeText(client.name) === normalizedName,
  );
}

export function ClientNameDialog({
  client,
  proposedName,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const clients = useAppSelector(selectClients);
  const initialName = client?.name ?? proposedName;
  const form = useForm<ClientNameBody>({
    resolver: zodResolver(clientNameBodySchema),
    defaultValues: { name: initialName ?? '' },
  });
  const { control, formState } = form;
  const { errors, isSubmitting } = formState;
  const typedName = useWatch({ control, name: 'name' });
  const isDuplicateName =
    !isSubmitting &&
    listClientsByName(clients, typedName).some(({ id }) => id !== client?.id);

  const submitName = createSubmitHandler(form, async ({ name }) => {
    await onSubmit(name);
    onClose();
  });

  return (
    <Dialog
      title={client ? 'Rename client' : 'New client'}
      confirmLabel={initialName === undefined ? 'Create' : 'Save'}
      errorMessage={errors.root?.message}
      isLoading={isSubmitting}
      onConfirm={submitName}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint={
          isDuplicateName
            ? 'You already have a client with this name.'
            : undefined
        }
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={isSubmitting ? undefined : submitName}
      />
    </Dialog>
  );
}
