import type { Task } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectClient } from '../../store';
import { createThemedHook, GUTTER, TONES } from '../../theme';
import { Touchable } from '../primitives/Touchable';
import { type SwipeAction, SwipeableRow } from './SwipeableRow';
import { TaskCheckbox } from './TaskCheckbox';
import { TaskSummary } from './TaskSummary';
import { useTaskActions } from './useTaskActions';

export const TASK_ROW_MIN_HEIGHT = 76;

/** The checked row stays this long, so a double tap cannot hit the next row. */
const COMPLETION_DELAY_MS = 400;

type Props = {
  task: Task;
  /** From `useMinuteClock`. */
  now: Date;
  showsClientName?: boolean;
  /** Opens the list's SnoozeSheet. Its identity must be stable. */
  onSnooze: (task: Task) => void;
};

export const TaskRow = memo(function TaskRowContent({
  task,
  now,
  showsClientName = true,
  onSnooze,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { completeTaskWithUndo } = useTaskActions();
  const clientName = useAppSelector(state =>
    showsClientName ? selectClient(state, task.clientId)?.name : undefined,
  );
  const [isChecked, setIsChecked] = useState(false);
  // While true, presses are ignored, so that the end of a swipe is not a tap.
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);

  function openTask(): void {
    navigation.navigate('TaskDetail', { taskId: task.id });
  }

  function handleComplete(): void {
    if (isChecked) {
      return;
    }
    setIsChecked(true);
    haptics.playFeedback('success');
    setTimeout(async () => {
      await completeTaskWithUndo(task);
      setIsChecked(false);
    }, COMPLETION_DELAY_MS);
  }

  const actions: SwipeAction[] = [
    {
      name: 'snooze',
      label: 'Snooze',
      icon: 'alarm-outline',
      colors: { foreground: 'text', background: 'selectedFill' },
      onPress: () => onSnooze(task),
    },
    {
      name: 'complete',
      label: 'Complete',
      icon: 'checkmark',
      colors: TONES.primary,
      onPress: handleComplete,
    },
  ];

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    actions
      .find(({ name }) => name === event.nativeEvent.actionName)
      ?.onPress();
  }

  return (
    <SwipeableRow
      actions={actions}
      isOpen={isSwipedOpen}
      onOpenChange={setIsSwipedOpen}
    >
      <View style={styles.row}>
        <TaskCheckbox
          taskTitle={task.title}
          isChecked={isChecked}
          onPress={isSwipedOpen ? undefined : handleComplete}
        />
        <Touchable
          accessibilityActions={actions.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={isSwipedOpen ? undefined : openTask}
          style={styles.summary}
        >
          <TaskSummary
            task={task}
            clientName={clientName}
            now={now}
            isChecked={isChecked}
          />
        </Touchable>
      </View>
    </SwipeableRow>
  );
});

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    row: {
      minHeight: TASK_ROW_MIN_HEIGHT,
      flexDirection: 'row',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.separator,
    },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingRight: GUTTER.row,
      paddingVertical: 12,
    },
  }),
);
