import type { User } from '@curbnote/common';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailCard } from '../../components/layout/DetailCard';
import { AppText } from '../../components/primitives/AppText';
import { createThemedHook, RADIUS } from '../../theme';

const AVATAR_SIZE = 72;

type Props = { user: User };

export function ProfileCard({ user }: Props): ReactElement {
  const styles = useStyles();
  return (
    <DetailCard shape="settings">
      <View style={styles.profile}>
        <View aria-hidden style={styles.avatar}>
          <AppText
            color="onPrimary"
            allowFontScaling={false}
            style={styles.initial}
          >
            {user.email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <AppText variant="bodyStrong" style={styles.text}>
          {user.email}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {`Joined ${format(user.createdAt, 'MMMM yyyy')}`}
        </AppText>
      </View>
    </DetailCard>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    profile: { gap: 2, paddingVertical: 18 },
    avatar: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: 8,
      borderRadius: RADIUS.capsule,
      backgroundColor: palette.primary,
    },
    initial: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
    text: { textAlign: 'center' },
  }),
);
