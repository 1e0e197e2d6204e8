import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';

type Props = {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
};

/** Centres itself in a container that has `flexGrow: 1`. */
export function EmptyState({
  icon,
  title,
  description,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={28} color="textMuted" />
      <AppText
        variant="calloutStrong"
        color="textSecondary"
        style={[styles.text, styles.spaced]}
      >
        {title}
      </AppText>
      {description ? (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {description}
        </AppText>
      ) : null}
      {action && (
        <Button
          {...action}
          variant="secondary"
          shape="pill"
          style={styles.spaced}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 28,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  spaced: { marginTop: 10 },
});
