import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import { SessionProvider } from '../../../src/hooks/useSession';
import { advanceTime } from './createTestSession';

const Stack = createNativeStackNavigator();

/** Renders a hook in a focused screen of a launched headless `app`. */
export async function renderScreenHook(app, useHook, initialProps?) {
  const navigation = createNavigationContainerRef();

  function Wrapper({ children }) {
    return (
      <SessionProvider sessionManager={app.sessionManager}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator>
            <Stack.Screen name="Subject">{() => children}</Stack.Screen>
            <Stack.Screen name="Other">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SessionProvider>
    );
  }

  async function refocusScreen() {
    await act(async () => navigation.navigate('Other'));
    await act(async () => navigation.goBack());
    await act(() => advanceTime());
  }

  const view = renderHook(useHook, { wrapper: Wrapper, initialProps });
  await act(() => advanceTime());
  return { ...view, refocusScreen };
}
