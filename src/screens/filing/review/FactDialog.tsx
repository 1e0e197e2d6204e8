import type { ReactElement } from 'react';
import { Dialog } from '../../../components/Dialog';
import { FactFields } from '../../../components/facts/FactFields';
import { useFactForm } from '../../../components/facts/useFactForm';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCurrency } from '../../../store';
import { applyFactInput } from '../draft/itemEdits';
import type { FactItem } from '../draft/reviewItem';

type Props = {
  /** Without one, the dialog adds a fact. */
  item?: FactItem;
  onSave: (item: FactItem) => void;
  onCancel: () => void;
};

export function FactDialog({ item, onSave, onCancel }: Props): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const { control, handleSubmit } = useFactForm(item?.change);
  const submitFact = handleSubmit(input =>
    onSave(applyFactInput(input, currency, item)),
  );
  return (
    <Dialog
      title={item ? 'Edit detail' : 'Add a detail'}
      confirmLabel={item ? 'Save' : 'Add'}
      onConfirm={submitFact}
      onCancel={onCancel}
    >
      <FactFields control={control} autoFocus onSubmit={submitFact} />
    </Dialog>
  );
}
