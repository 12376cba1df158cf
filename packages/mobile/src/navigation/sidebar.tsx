import { CommonActions, useLinkProps } from '@react-navigation/native';
import { Icon, Pressable, Text, Wordmark } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignOutSheet } from '../components/sign-out-sheet';
import { useClient } from '../hooks/use-client';
import { SyncStatus } from './sync-status';
import { ICON_BY_TAB, TAB_NAMES, type TabName } from './tabs';

export function Sidebar({ routeName }: { routeName: string | undefined }) {
  const { t } = useTranslation(['navigation', 'common']);
  const { clientType } = useClient();
  const insets = useSafeAreaInsets();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <View
      role="navigation"
      aria-label={t('label')}
      className="w-[18%] min-w-52 max-w-64 gap-0.5 border-r border-divider bg-navigation-bar px-3"
      style={{ paddingTop: insets.top + 32, paddingBottom: insets.bottom + 8 }}
    >
      <View className="mb-6 pl-3">
        <Wordmark size={17} />
      </View>
      {TAB_NAMES[clientType].map((name) => (
        <SidebarLink key={name} name={name} isCurrent={name === routeName} />
      ))}
      <View className="grow" />
      <SyncStatus />
      <Pressable
        label={t('common:signOut')}
        className="min-h-touch-target flex-row items-center gap-2.5 rounded-md px-3.5 web:hover:bg-card"
        onPress={() => setIsSignOutVisible(true)}
      >
        <Icon name="log-out" size={16} color="mutedForeground" />
        <Text variant="caption" color="mutedForeground">
          {t('common:signOut')}
        </Text>
      </Pressable>
      {isSignOutVisible && <SignOutSheet onClose={() => setIsSignOutVisible(false)} />}
    </View>
  );
}

function SidebarLink({ name, isCurrent }: { name: TabName; isCurrent: boolean }) {
  const { t } = useTranslation('navigation');
  const linkProps = useLinkProps({
    screen: 'Tabs',
    params: { screen: name },
    action: CommonActions.navigate('Tabs', { screen: name }, { pop: true }),
  });
  const label = t(`routes.${name}`);
  const color = isCurrent ? 'primary' : 'mutedForeground';

  return (
    <Pressable
      {...linkProps}
      label={label}
      aria-current={isCurrent ? 'page' : undefined}
      className={`min-h-touch-target flex-row items-center gap-3 rounded-md px-3.5 ${isCurrent ? 'bg-overlay' : 'web:hover:bg-card'}`}
    >
      <Icon name={ICON_BY_TAB[name]} color={color} />
      <Text variant={isCurrent ? 'bodyStrong' : 'body'} color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
