import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { NotifierRoot } from 'react-native-notifier';
import { useReducedMotion } from 'react-native-reanimated';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/status/ErrorBoundary';
import { DeviceContext } from './src/device/DeviceContext';
import type { DeviceServices } from './src/device/DeviceServices';
import { SessionProvider } from './src/hooks/useSession';
import { SessionRouter } from './src/navigation/SessionRouter';
import type { SessionManager } from './src/store/session/types';
import { darkPalette, lightPalette, PaletteContext } from './src/theme';

const TOAST_ANIMATION_MS = 160;

type Props = { device: DeviceServices; sessionManager: SessionManager };

export function App({ device, sessionManager }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotion();
  const palette = isDark ? darkPalette : lightPalette;
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: palette.canvas }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaletteContext value={palette}>
            <DeviceContext value={device}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <SessionProvider sessionManager={sessionManager}>
                <ErrorBoundary>
                  <SessionRouter />
                </ErrorBoundary>
                <NotifierRoot
                  animationDuration={isMotionReduced ? 0 : TOAST_ANIMATION_MS}
                />
              </SessionProvider>
            </DeviceContext>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
