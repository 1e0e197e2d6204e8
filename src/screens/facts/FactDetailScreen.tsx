import { type ReactElement, useCallback, useState } from 'react';
import type { Api } from '../../api/createApi';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { LoadErrorBanner } from '../../components/status/LoadErrorBanner';
import { RecordPlaceholder } from '../../components/status/RecordPlaceholder';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { useApi } from '../../hooks/useApi';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { deleteFact, selectClientOfFact, updateFact } from '../../store';
import { CurrentValueRow } from './CurrentValueRow';
import { FactEditor } from './FactEditor';
import { FactHistoryCard } from './FactHistoryCard';
import { FactVersionRow } from './FactVersionRow';

export function FactDetailScreen({
  navigation,
  route,
}: RootScreenProps<'FactDetail'>): ReactElement {
  const { factId } = route.params;
  const dispatch = useAppDispatch();
  const now = useMinuteClock();
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const [client, runRemoval] = useRetainedRecord(
    useAppSelector(state => selectClientOfFact(state, factId)),
  );
  const request = useApi(
    useCallback((api: Api) => api.getFact(factId), [factId]),
  );
  const { data: factDetail, errorMessage, reloadData, setData } = request;
  // The store holds the current value, so it shows at once and offline.
  const fact = factDetail ?? client?.facts.find(({ id }) => id === factId);
  const currentVersion = factDetail?.versions.find(
    version => version.id === factDetail.currentVersionId,
  );

  async function saveValue(value: string): Promise<void> {
    setData(await dispatch(updateFact(factId, value)));
  }

  async function deleteFactAndClose(): Promise<void> {
    await dispatch(deleteFact(factId));
    navigation.goBack();
  }

  if (request.isNotFound || fact === undefined) {
    return (
      <ScrollScreen
        title="Detail"
        onBack={navigation.goBack}
        onRefresh={reloadData}
      >
        <RecordPlaceholder
          request={request}
          recordName="detail"
          notFoundIcon="document-outline"
          notFoundDescription="It was deleted, undone or merged into another client."
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={client?.name ?? 'Detail'}
      onBack={navigation.goBack}
      onRefresh={reloadData}
    >
      <DetailCard caption={fact.label}>
        {isEditing ? (
          <FactEditor
            fact={fact}
            onSave={saveValue}
            onClose={() => setIsEditing(false)}
          />
        ) : (
          <CurrentValueRow fact={fact} onEdit={() => setIsEditing(true)} />
        )}
        {currentVersion && (
          <FactVersionRow version={currentVersion} now={now} />
        )}
      </DetailCard>
      {errorMessage !== null && (
        <LoadErrorBanner
          subject="the source and history"
          errorMessage={errorMessage}
          onRetry={reloadData}
        />
      )}
      {!factDetail && errorMessage === null && <SkeletonRows rowCount={1} />}
      {factDetail && factDetail.versions.length > 1 && (
        <FactHistoryCard fact={factDetail} now={now} />
      )}
      {!isEditing && (
        <DetailCard>
          <DetailRow
            icon="trash-outline"
            label="Delete detail"
            color="danger"
            hasChevron={false}
            onPress={() => setIsDeleteDialogVisible(true)}
          />
        </DetailCard>
      )}
      {isDeleteDialogVisible && (
        <ConfirmDialog
          title={`Delete “${fact.label}”?`}
          message="It won’t show on this client or in answers. Its history is kept, in case you add it again."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => runRemoval(deleteFactAndClose)}
          onClose={() => setIsDeleteDialogVisible(false)}
        />
      )}
    </ScrollScreen>
  );
}
