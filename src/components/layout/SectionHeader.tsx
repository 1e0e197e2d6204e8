import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, GUTTER } from '../../theme';
import { AppText } from '../primitives/AppText';

type Props = { title: string; count?: number; color?: ColorName };

export function SectionHeader({
  title,
  count,
  color = 'textSecondary',
}: Props): ReactElement {
  return (
    <AppText
      role="heading"
      variant="section"
      color={color}
      style={styles.header}
    >
      {count === undefined ? title : `${title} · ${count}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER.row, paddingTop: 16, paddingBottom: 4 },
});
