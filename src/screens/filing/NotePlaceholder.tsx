import type { ReactElement } from 'react';
import { RecordPlaceholder } from '../../components/status/RecordPlaceholder';
import type { RequestState } from '../../hooks/useApi';

type Props = { request: RequestState };

export function NotePlaceholder({ request }: Props): ReactElement {
  return (
    <RecordPlaceholder
      request={request}
      recordName="note"
      notFoundIcon="document-outline"
      notFoundDescription="It may have been deleted along with its client."
    />
  );
}
