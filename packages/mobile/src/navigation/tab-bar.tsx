import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  Icon,
  type IconName,
  MAX_BAR_FONT_SCALE,
  Pressable,
  type PressableProps,
  Text,
} from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MiniPlayer } from '../components/player/mini-player';
import { SignOutSheet } from '../components/sign-out-sheet';
import { SnackbarInset } from '../components/snackbar-inset';
import { useClient } from '../hooks/use-client';
import { type HomeState, useHomeState } from '../hooks/use-home-state';
import { SyncBanner } from './sync-status';
import { ICON_BY_TAB, TAB_NAMES } from './tabs';

const FULL_SCREEN_HOME_STATES: HomeState[] = [
  'initialMusicAccess',
  'libraryImport',
  'reignComplete',
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation(['navigation', 'common']);
  const { clientType } = useClient();
  const homeState = useHomeState();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const selectedName = state.routeNames[state.index];
  const isHomeSelected = selectedName === 'NowPlaying';

  if (isHomeSelected && FULL_SCREEN_HOME_STATES.includes(homeState)) return null;

  return (
    <SnackbarInset>
      <SyncBanner />
      {!isHomeSelected && <MiniPlayer onOpen={() => navigation.navigate('NowPlaying')} />}
      <View
        role="navigation"
        aria-label={t('label')}
        className="flex-row border-t border-divider bg-navigation-bar"
        style={{ paddingBottom: insets.bottom }}
      >
        <View role="tablist" className="flex-[3] flex-row">
          {TAB_NAMES[clientType].map((name) => (
            <TabBarItem
              key={name}
              role="tab"
              icon={ICON_BY_TAB[name]}
              label={t(`routes.${name}`)}
              aria-selected={name === selectedName}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
        {clientType === 'web' && (
          <TabBarItem
            role="button"
            icon="log-out"
            label={t('common:signOut')}
            onPress={() => setIsSignOutVisible(true)}
          />
        )}
      </View>
      {isSignOutVisible && <SignOutSheet onClose={() => setIsSignOutVisible(false)} />}
    </SnackbarInset>
  );
}

function TabBarItem({ icon, ...props }: Omit<PressableProps, 'children'> & { icon: IconName }) {
  const color = props['aria-selected'] ? 'primary' : 'mutedForeground';

  return (
    <Pressable
      isFlexible
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props.label}
      className="items-center gap-1 rounded-md pb-1.5 pt-2.5 web:-outline-offset-2"
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {props.label}
      </Text>
    </Pressable>
  );
}
