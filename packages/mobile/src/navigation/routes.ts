import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  NowPlaying: undefined;
  SentenceList: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RecentlyPlayed: undefined;
  /** Without `reignNumber`, the card shows the register. */
  ShareCard: { reignNumber?: number } | undefined;
  Pairing: undefined;
  UnplayableSongs: undefined;
  StoredData: undefined;
  LinkEmail: undefined;
};

export type RouteName = keyof TabParamList | Exclude<keyof RootParamList, 'Tabs'>;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

// React Navigation reads the types of `useNavigation` from this global interface.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
