import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { darkPalette, type Palette, useStyles } from '../theme';

type Props = { children: ReactNode };

export function ThemedNavigationContainer({ children }: Props): ReactElement {
  const theme = useStyles(createNavigationTheme);
  return (
    <NavigationContainer theme={theme}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function createNavigationTheme(palette: Palette): Theme {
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
}
