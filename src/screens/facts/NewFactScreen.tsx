import { getFactIdentity } from '@curbnote/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FactFields } from '../../components/facts/FactFields';
import { useFactForm } from '../../components/facts/useFactForm';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { FormScreen } from '../../components/forms/FormScreen';
import { AppText } from '../../components/primitives/AppText';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { createFact, selectClient } from '../../store';

export function NewFactScreen({
  route,
}: RootScreenProps<'NewFact'>): ReactElement {
  const { clientId, factKey } = route.params;
  const dispatch = useAppDispatch();
  const client = useAppSelector(state => selectClient(state, clientId));
  const form = useFactForm({
    key: factKey,
  });
  const { control, formState } = form;
  const { isSubmitting, isSubmitSuccessful } = formState;
  const [key, label, value] = useWatch({
    control,
    name: ['key', 'label', 'value'],
  });
  const isSaving = isSubmitting || isSubmitSuccessful;
  const hasInput = label.trim() !== '' || value.trim() !== '';
  const replacedFact = client?.facts.find(
    fact => getFactIdentity(fact) === getFactIdentity({ key, label }),
  );

  const saveFact = createSubmitHandler(form, fact =>
    dispatch(createFact(clientId, fact)),
  );

  return (
    <FormScreen
      title="New detail"
      formState={formState}
      hasInput={hasInput}
      onSave={saveFact}
    >
      {client && (
        <AppText variant="bodyStrong" numberOfLines={2}>
          For {client.name}
        </AppText>
      )}
      <FactFields
        control={control}
        autoFocus={factKey !== undefined}
        onSubmit={isSaving ? undefined : saveFact}
      />
      {replacedFact && !isSaving && (
        <InlineBanner
          tone="neutral"
          message={`This replaces “${replacedFact.value}”, which stays in the history.`}
        />
      )}
    </FormScreen>
  );
}
