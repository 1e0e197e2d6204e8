import { type ReactElement, useState } from 'react';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { FactFields } from '../../../components/facts/FactFields';
import { FactValueField } from '../../../components/facts/FactValueField';
import { useFactForm } from '../../../components/facts/useFactForm';
import { Dialog } from '../../../components/overlays/Dialog';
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
  // An edit starts with the value alone, which fits above the keyboard.
  const [showsAllFields, setShowsAllFields] = useState(item === undefined);
  const submitFact = handleSubmit(input =>
    onSave(applyFactInput(input, currency, item)),
  );
  return (
    <Dialog
      title={item ? item.change.label : 'Add a detail'}
      confirmLabel={item ? 'Save' : 'Add'}
      onConfirm={submitFact}
      onCancel={onCancel}
    >
      {showsAllFields ? (
        <FactFields control={control} onSubmit={submitFact} />
      ) : (
        <>
          <FactValueField control={control} autoFocus onSubmit={submitFact} />
          <ChipRow>
            <Chip
              label="File as something else"
              onPress={() => setShowsAllFields(true)}
            />
          </ChipRow>
        </>
      )}
    </Dialog>
  );
}
