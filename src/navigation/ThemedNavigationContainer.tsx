import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { createThemedHook, darkPalette } from '../theme';
import type { RootStackParamList } from './routes';

type Props = Pick<
  ComponentProps<typeof NavigationContainer<RootStackParamList>>,
  'children' | 'onReady' | 'ref'
>;

export function ThemedNavigationContainer({
  children,
  ...containerProps
}: Props): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer {...containerProps} theme={theme}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const useNavigationTheme = createThemedHook((palette): Theme => {
  const { primary, canvas, card, text, border, danger } = palette;
  return {
    dark: palette === darkPalette,
    fonts: DefaultTheme.fonts,
    colors: {
      primary,
      background: canvas,
      card,
      text,
      border,
      notification: danger,
    },
  };
});
