import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RequestState } from '../../hooks/useApi';
import type { IconName } from '../primitives/Icon';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

type Props = {
  request: RequestState;
  /** The agent's word for the record, such as "client". */
  recordName: string;
  notFoundIcon: IconName;
  notFoundDescription: string;
};

/** The loading, error or not-found state of a screen that shows one record. */
export function RecordPlaceholder({
  request,
  recordName,
  notFoundIcon,
  notFoundDescription,
}: Props): ReactElement {
  const navigation = useNavigation();
  if (request.isNotFound) {
    return (
      <EmptyState
        icon={notFoundIcon}
        title={`This ${recordName} is gone`}
        description={notFoundDescription}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  return request.errorMessage === null ? (
    <SkeletonRows rowCount={3} />
  ) : (
    <ErrorState
      title={`Couldn’t load this ${recordName}`}
      message={request.errorMessage}
      onRetry={request.reloadData}
    />
  );
}
