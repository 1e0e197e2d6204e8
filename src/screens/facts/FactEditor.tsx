import type { Fact } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { FactValueField } from '../../components/facts/FactValueField';
import { useFactForm } from '../../components/facts/useFactForm';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { DiscardChangesGuard } from '../../components/forms/DiscardChangesGuard';
import { InlineBanner } from '../../components/status/InlineBanner';

type Props = {
  fact: Fact;
  /** Called only with a changed value. A rejection is shown under the field. */
  onSave: (value: string) => Promise<void>;
  onClose: () => void;
};

export function FactEditor({ fact, onSave, onClose }: Props): ReactElement {
  const form = useFactForm(fact);
  const { control, formState } = form;
  const { errors, isDirty, isSubmitting } = formState;

  const saveValue = createSubmitHandler(form, async ({ value }) => {
    if (value !== fact.value) {
      await onSave(value);
    }
    onClose();
  });

  return (
    <View style={styles.editor}>
      <FactValueField
        control={control}
        autoFocus
        onSubmit={isSubmitting ? undefined : saveValue}
      />
      {errors.root?.message ? (
        <InlineBanner tone="danger" message={errors.root.message} />
      ) : null}
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={isSubmitting}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label="Save"
          isLoading={isSubmitting}
          onPress={saveValue}
          style={styles.button}
        />
      </View>
      <DiscardChangesGuard hasUnsavedChanges={isDirty} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 12, paddingVertical: 14 },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
