import type { Citation } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chip } from '../../components/controls/Chip';
import type { IconName } from '../../components/primitives/Icon';

const SOURCES_BY_TYPE: Record<
  Citation['type'],
  { icon: IconName; name: string }
> = {
  note: { icon: 'document-text-outline', name: 'note' },
  fact: { icon: 'time-outline', name: 'history' },
  task: { icon: 'checkmark-circle-outline', name: 'task' },
};

type Props = { citation: Citation };

export function CitationChip({ citation }: Props): ReactElement {
  const navigation = useNavigation();
  const { type, id, label, sourceSpan } = citation;
  const { icon, name } = SOURCES_BY_TYPE[type];

  function openSource(): void {
    switch (type) {
      case 'note':
        return navigation.navigate('Note', { noteId: id, sourceSpan });
      case 'fact':
        return navigation.navigate('FactDetail', { factId: id });
      case 'task':
        return navigation.navigate('TaskDetail', { taskId: id });
    }
  }

  return (
    <Chip
      icon={icon}
      label={label}
      accessibilityLabel={`Open ${name}: ${label}`}
      onPress={openSource}
    />
  );
}
