import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { ClientNoteScreen } from '../screens/capture/ClientNoteScreen';
import { NeedsReviewScreen } from '../screens/capture/NeedsReviewScreen';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { FactDetailScreen } from '../screens/facts/FactDetailScreen';
import { NewFactScreen } from '../screens/facts/NewFactScreen';
import { FilingResultScreen } from '../screens/filing/FilingResultScreen';
import { NoteScreen } from '../screens/filing/NoteScreen';
import { AiNoticeScreen } from '../screens/me/AiNoticeScreen';
import { DataPrivacyScreen } from '../screens/me/DataPrivacyScreen';
import { PasswordScreen } from '../screens/me/PasswordScreen';
import { NewTaskScreen } from '../screens/tasks/NewTaskScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { NotificationTapRouter } from './NotificationTapRouter';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  return (
    <ThemedNavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="FilingResult" component={FilingResultScreen} />
        <Stack.Screen name="NeedsReview" component={NeedsReviewScreen} />
        <Stack.Screen name="Note" component={NoteScreen} />
        <Stack.Screen name="ClientNote" component={ClientNoteScreen} />
        <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
        <Stack.Screen name="FactDetail" component={FactDetailScreen} />
        <Stack.Screen name="NewFact" component={NewFactScreen} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="NewTask" component={NewTaskScreen} />
        <Stack.Screen name="AiNotice" component={AiNoticeScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen name="DataPrivacy" component={DataPrivacyScreen} />
      </Stack.Navigator>
      {isReady && <NotificationTapRouter navigation={navigationRef} />}
    </ThemedNavigationContainer>
  );
}
