import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme';
import { DetailRow } from '../layout/DetailRow';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Sheet } from './Sheet';

type SheetOption = {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
};

type Props = {
  title: string;
  options: SheetOption[];
  isVisible: boolean;
  onClose: () => void;
};

/** A short menu. Selecting an option closes it. */
export function OptionSheet({ options, ...sheetProps }: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.options}>
        {options.map((option, index) => (
          <DetailRow
            key={index}
            icon={option.icon}
            label={option.label}
            color={option.isDestructive ? 'danger' : 'text'}
            accessory={option.isSelected && <Icon name="checkmark" />}
            accessibilityLabel={
              option.isSelected ? `${option.label}, selected` : undefined
            }
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              option.onSelect();
            }}
          >
            {option.description ? (
              <AppText variant="caption" color="textMuted">
                {option.description}
              </AppText>
            ) : null}
          </DetailRow>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: GUTTER.row },
});
