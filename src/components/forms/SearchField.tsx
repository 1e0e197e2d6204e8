import type { ComponentType, ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import {
  createThemedHook,
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  TYPOGRAPHY,
  usePalette,
} from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A sheet passes BottomSheetTextInput, which keeps it above the keyboard. */
  Input?: ComponentType<TextInputProps>;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({
  label,
  value,
  onChangeText,
  Input = TextInput,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.capsule, style]}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <Input
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    capsule: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 16,
      borderRadius: RADIUS.capsule,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
      backgroundColor: palette.inputFill,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.touchTarget,
      fontSize: TYPOGRAPHY.body.fontSize,
      color: palette.text,
    },
  }),
);
