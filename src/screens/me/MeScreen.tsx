import { type ReactElement, useState } from 'react';
import { SignOutDialog } from '../../components/account/SignOutDialog';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { APP_VERSION } from '../../config';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectUser } from '../../store';
import { AccountUnavailableBanner } from './AccountUnavailableBanner';
import { CurrencyRow } from './CurrencyRow';
import { NotificationsRow } from './NotificationsRow';
import { ProfileCard } from './ProfileCard';
import { SettingRow } from './SettingRow';

export function MeScreen({ navigation }: TabScreenProps<'Me'>): ReactElement {
  const user = useAppSelector(selectUser);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <ScrollScreen title="Me">
      {user ? <ProfileCard user={user} /> : <AccountUnavailableBanner />}
      <DetailCard shape="settings">
        <NotificationsRow />
        {user && <CurrencyRow currency={user.currency} />}
        {user && (
          <SettingRow
            icon="key-outline"
            label={user.hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => navigation.navigate('Password')}
          />
        )}
      </DetailCard>
      <DetailCard shape="settings">
        <SettingRow
          icon="sparkles-outline"
          label="AI notice"
          onPress={() => navigation.navigate('AiNotice')}
        />
        <SettingRow
          icon="shield-checkmark-outline"
          label="Data & privacy"
          onPress={() => navigation.navigate('DataPrivacy')}
        />
        <SettingRow
          icon="information-circle-outline"
          label="Version"
          value={APP_VERSION}
        />
      </DetailCard>
      <DetailCard shape="settings">
        <DetailRow
          icon="log-out-outline"
          label="Sign out"
          color="danger"
          hasChevron={false}
          onPress={() => setIsSignOutVisible(true)}
        />
      </DetailCard>
      {isSignOutVisible && (
        <SignOutDialog onClose={() => setIsSignOutVisible(false)} />
      )}
    </ScrollScreen>
  );
}
