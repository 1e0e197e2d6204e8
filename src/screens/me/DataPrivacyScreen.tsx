import { PRIVACY_STATEMENTS, type PrivacyStatement } from '@curbnote/common';
import { type ReactElement, useState } from 'react';
import { DeleteAccountDialog } from '../../components/account/DeleteAccountDialog';
import { StatementCard } from '../../components/account/StatementCard';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { IconName } from '../../components/primitives/Icon';
import type { RootScreenProps } from '../../navigation/routes';

const ICONS_BY_STATEMENT_ID: Record<PrivacyStatement['id'], IconName> = {
  collection: 'folder-outline',
  provider: 'cloud-upload-outline',
  location: 'server-outline',
  tracking: 'eye-off-outline',
  deletion: 'close-circle-outline',
};

const STATEMENTS = PRIVACY_STATEMENTS.map(statement => ({
  ...statement,
  icon: ICONS_BY_STATEMENT_ID[statement.id],
}));

export function DataPrivacyScreen({
  navigation,
}: RootScreenProps<'DataPrivacy'>): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <ScrollScreen title="Data & privacy" onBack={navigation.goBack}>
      <StatementCard statements={STATEMENTS} />
      <DetailCard shape="settings">
        <DetailRow
          icon="trash-outline"
          label="Delete account"
          color="danger"
          hasChevron={false}
          onPress={() => setIsDialogVisible(true)}
        />
      </DetailCard>
      {isDialogVisible && (
        <DeleteAccountDialog onClose={() => setIsDialogVisible(false)} />
      )}
    </ScrollScreen>
  );
}
