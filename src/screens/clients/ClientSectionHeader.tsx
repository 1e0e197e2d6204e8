import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { SectionHeader } from '../../components/layout/SectionHeader';

type Props = {
  title: string;
  /** The accessibility label of the Add button. */
  addLabel: string;
  onAdd: () => void;
};

export function ClientSectionHeader({
  title,
  addLabel,
  onAdd,
}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <SectionHeader title={title} />
      </View>
      <Button
        label="Add"
        accessibilityLabel={addLabel}
        icon="add"
        variant="text"
        shape="pill"
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 4 },
  // Equalizes SectionHeader's vertical padding, to align it with the button.
  title: { flex: 1, paddingBottom: 12 },
});
