import { getFactIdentity } from '@curbnote/common';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { FactFields } from '../../components/facts/FactFields';
import { useFactForm } from '../../components/facts/useFactForm';
import { InlineBanner } from '../../components/InlineBanner';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { createFact, selectClient } from '../../store';

export function NewFactScreen({
  navigation,
  route,
}: RootScreenProps<'NewFact'>): ReactElement {
  const { clientId, factKey } = route.params;
  const dispatch = useAppDispatch();
  const client = useAppSelector(state => selectClient(state, clientId));
  const { control, handleSubmit, setError, formState } = useFactForm({
    key: factKey,
  });
  const { errors, isSubmitting, isSubmitSuccessful } = formState;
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

  // An effect, because DiscardChangesGuard must re-render before the screen closes.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  return (
    <ScrollScreen
      title="New detail"
      onBack={navigation.goBack}
      footer={
        <>
          {errors.root?.message ? (
            <InlineBanner tone="danger" message={errors.root.message} />
          ) : null}
          <Button label="Save" isLoading={isSaving} onPress={saveFact} />
        </>
      }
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
      <DiscardChangesGuard
        hasUnsavedChanges={hasInput && !isSubmitSuccessful}
      />
    </ScrollScreen>
  );
}
