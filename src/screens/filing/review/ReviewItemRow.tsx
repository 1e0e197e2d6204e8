import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { DetailRow } from '../../../components/layout/DetailRow';
import { AppText } from '../../../components/primitives/AppText';
import { Icon } from '../../../components/primitives/Icon';
import { hasPassed } from '../../../utils/dates';
import type { ReviewItem } from '../draft/reviewItem';
import {
  type CaptionsByStatus,
  describeFactChange,
  describeTask,
  describeTaskChange,
  formatAccessibilityLabel,
  type ItemDescription,
} from '../itemDescription';
import { ItemSummary } from '../ItemSummary';
import { ReviewReason } from './ReviewReason';

const TASK_CHANGE_CAPTIONS: CaptionsByStatus = {
  open: 'Move task',
  done: 'Complete task',
  deleted: 'Delete task',
};

type Props = {
  item: ReviewItem;
  now: Date;
  isRemoved: boolean;
  onEdit: () => void;
  onRemove: () => void;
  onRestore: () => void;
};

function describeItem(item: ReviewItem, now: Date): ItemDescription {
  switch (item.kind) {
    case 'fact':
      return describeFactChange(item.change);
    case 'task':
      return describeTask(item.change, 'New task', now);
    case 'task_change':
      return describeTaskChange(item.change, TASK_CHANGE_CAPTIONS, now);
  }
}

function setsPastDueTime({ kind, change }: ReviewItem, now: Date): boolean {
  if (kind === 'fact' || (kind === 'task_change' && change.status !== 'open')) {
    return false;
  }
  return hasPassed(change.dueAt, now);
}

export function ReviewItemRow({
  item,
  now,
  isRemoved,
  onEdit,
  onRemove,
  onRestore,
}: Props): ReactElement {
  const description = describeItem(item, now);
  const itemName = description.title ?? description.caption;
  if (isRemoved) {
    return (
      <DetailRow
        accessory={
          <Chip
            label="Restore"
            accessibilityLabel={`Restore ${itemName}`}
            onPress={onRestore}
          />
        }
      >
        <AppText
          aria-label={`${itemName}, removed`}
          color="textMuted"
          numberOfLines={1}
          style={styles.removedText}
        >
          {description.title ?? `${itemName}: ${description.value}`}
        </AppText>
      </DetailRow>
    );
  }

  const reasons = [
    item.change.reviewReason,
    setsPastDueTime(item, now) ? 'This time has passed, so no reminder' : null,
  ].filter(reason => reason !== null);
  return (
    <View style={styles.row}>
      <View style={styles.editButton}>
        <DetailRow
          accessibilityLabel={[
            `Edit ${formatAccessibilityLabel(description)}`,
            ...reasons,
          ].join('. ')}
          accessory={<Icon name="create-outline" size={18} color="textMuted" />}
          hasChevron={false}
          onPress={onEdit}
        >
          <ItemSummary
            description={description}
            isHighlighted={description.isAmountOrDate}
          />
          {reasons.map(reason => (
            <ReviewReason key={reason} reason={reason} />
          ))}
        </DetailRow>
      </View>
      <IconButton
        icon="close"
        accessibilityLabel={`Remove ${itemName}`}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  editButton: { flex: 1 },
  removeButton: { marginRight: -12 },
  removedText: { textDecorationLine: 'line-through' },
});
