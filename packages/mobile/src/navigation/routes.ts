import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  NowPlaying: undefined;
  SentenceList: undefined;
  Stats: undefined;
  Settings: undefined;
};

/** Pushed screens on a phone, and tabs without a button in the web client. */
export type DetailParamList = {
  RecentlyPlayed: undefined;
  /** Without `reignNumber`, the card shows the register. */
  ShareCard: { reignNumber?: number } | undefined;
};

export type RootParamList = DetailParamList & {
  Tabs: NavigatorScreenParams<TabParamList & DetailParamList> | undefined;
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
