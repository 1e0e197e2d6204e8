import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';

/** Passes valid values to `saveValues`, whose rejection becomes the `root` error of `form`. */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<unknown>,
): () => Promise<void> {
  return form.handleSubmit(async values => {
    try {
      await saveValues(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });
}
