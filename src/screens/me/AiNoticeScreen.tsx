import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AiNoticeCard } from '../../components/account/AiNoticeCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AppText } from '../../components/primitives/AppText';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectUser } from '../../store';

export function AiNoticeScreen({
  navigation,
}: RootScreenProps<'AiNotice'>): ReactElement {
  const acknowledgedAt = useAppSelector(selectUser)?.aiNoticeAckAt;
  return (
    <ScrollScreen title="AI notice" onBack={navigation.goBack}>
      <AiNoticeCard />
      {acknowledgedAt ? (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {`You agreed on ${format(acknowledgedAt, 'MMMM d, yyyy')}.`}
        </AppText>
      ) : null}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footnote: { textAlign: 'center' },
});
