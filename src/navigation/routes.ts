import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Dialect } from '../dialect/dialects';
import type { GuideId } from '../guides/guides';
import type { Favorite } from '../stores/favoritesStore';
import type { Message, MessageSubject } from '../stores/messageStore';
import type { Utterance } from '../stores/speechStore';
import type { Language } from '../text/languages';

export type TabParamList = {
  Translate: undefined;
  Dictionary: { query?: string; language?: Language } | undefined;
  Guides: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  About: undefined;
  DialectPicker: undefined;
  FavoriteSnapshot: { favorite: Favorite };
  History: undefined;
  VoiceCapture: undefined;
  /** Without `dialect`, the entry follows the current one. */
  Entry: { entryId: string; dialect?: Dialect };
  Message: MessageSubject & { refusedMessage?: Message };
  GuideDetail: { guideId: GuideId; lessonId?: string; dialect?: Dialect };
  Practice: { source: 'favorites' } | { source: 'lesson'; lessonId: string; dialect: Dialect };
  LargeText: Utterance & { sourceText: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<TabParamList, Name>;

// Types `useNavigation()` everywhere, in the form that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
