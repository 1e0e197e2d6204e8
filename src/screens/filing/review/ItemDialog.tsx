import type { ReactElement } from 'react';
import type { CardAction } from '../draft/filingDraft';
import type { ReviewItem } from '../draft/reviewItem';
import { FactDialog } from './FactDialog';
import { TaskChangeDialog } from './TaskChangeDialog';
import { TaskDialog } from './TaskDialog';

export type ItemDialogTarget = ReviewItem | { kind: 'new_fact' | 'new_task' };

type Props = {
  target: ItemDialogTarget;
  onUpdate: (action: CardAction) => void;
  onClose: () => void;
};

/** Edits or adds one item of a review card. */
export function ItemDialog({ target, onUpdate, onClose }: Props): ReactElement {
  function saveItem(item: ReviewItem): void {
    if (item !== target) {
      const replacedItemId = 'id' in target ? target.id : undefined;
      onUpdate({ type: 'item_saved', item, replacedItemId });
    }
    onClose();
  }

  const handlers = { onSave: saveItem, onCancel: onClose };
  switch (target.kind) {
    case 'new_fact':
      return <FactDialog {...handlers} />;
    case 'fact':
      return <FactDialog item={target} {...handlers} />;
    case 'new_task':
      return <TaskDialog {...handlers} />;
    case 'task':
      return <TaskDialog item={target} {...handlers} />;
    case 'task_change':
      return <TaskChangeDialog item={target} {...handlers} />;
  }
}
