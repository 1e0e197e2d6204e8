import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/SkeletonRows';
import type { RequestState } from '../../hooks/useApi';

/** The loading, error or not-found state of a screen that has no note to show. */
export function NotePlaceholder({
  request,
}: {
  request: RequestState;
}): ReactElement {
  const navigation = useNavigation();
  if (request.isNotFound) {
    return (
      <EmptyState
        icon="document-outline"
        title="This note is gone"
        description="It may have been deleted along with its client."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  if (request.errorMessage !== null) {
    return (
      <ErrorState
        title="Couldn’t load this note"
        message={request.errorMessage}
        onRetry={request.reload}
      />
    );
  }
  return <SkeletonRows rowCount={4} />;
}
