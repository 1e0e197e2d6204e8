import type { FactKey, TextSpan } from '@curbnote/common';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Capture: undefined;
  /** With parameters, the screen asks `question` about `clientId` at once. */
  Ask: { question?: string; clientId?: string } | undefined;
  Tasks: undefined;
  Clients: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FilingResult: { noteId: string };
  NeedsReview: undefined;
  Note: { noteId: string; sourceSpan?: TextSpan | null };
  ClientNote: { clientId: string };
  ClientDetail: { clientId: string };
  FactDetail: { factId: string };
  NewFact: { clientId: string; factKey?: FactKey };
  TaskDetail: { taskId: string };
  NewTask: { clientId?: string } | undefined;
  AiNotice: undefined;
  Password: undefined;
  DataPrivacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
