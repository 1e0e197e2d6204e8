import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { Button } from '../controls/Button';
import { ScrollScreen } from '../layout/ScrollScreen';
import { InlineBanner } from '../status/InlineBanner';
import { DiscardChangesGuard } from './DiscardChangesGuard';

type Props<Values extends FieldValues> = {
  title: string;
  /** Its `root` error is shown above the Save button. */
  formState: FormState<Values>;
  /** Makes leaving without saving ask for confirmation. */
  hasInput: boolean;
  onSave: () => void;
  children: ReactNode;
};

/** A form with a pinned Save button. It closes after a successful submit. */
export function FormScreen<Values extends FieldValues>({
  title,
  formState: { errors, isSubmitting, isSubmitSuccessful },
  hasInput,
  onSave,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();

  // An effect, because DiscardChangesGuard must re-render before the screen closes.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  return (
    <ScrollScreen
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          {errors.root?.message ? (
            <InlineBanner tone="danger" message={errors.root.message} />
          ) : null}
          <Button
            label="Save"
            isLoading={isSubmitting || isSubmitSuccessful}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
      <DiscardChangesGuard
        hasUnsavedChanges={hasInput && !isSubmitSuccessful}
      />
    </ScrollScreen>
  );
}
