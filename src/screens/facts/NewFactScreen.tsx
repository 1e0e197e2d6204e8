import { getFactIdentity } from '@curbnote/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { FactFields } from '../../components/facts/FactFields';
import { useFactForm } from '../../components/facts/useFactForm';
import { FormScreen } from '../../components/FormScreen';
import { InlineBanner } from '../../components/InlineBanner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { createFact, selectClient } from '../../store';

export function NewFactScreen({
  route,
}: RootScreenProps<'NewFact'>): ReactElement {
  const { clientId, factKey } = route.params;
  const dispatch = useAppDispatch();
  const client = useAppSelector(state => selectClient(state, clientId));
  const { control, handleSubmit, setError, formState } = useFactForm({
    key: factKey,
  });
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

  const saveFact = handleSubmit(async fact => {
    try {
      await dispatch(createFact(clientId, fact));
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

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
