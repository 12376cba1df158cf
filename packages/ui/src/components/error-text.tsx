import { View } from 'react-native';

import { useAnnouncement } from '../hooks/use-announcement';
import { Icon } from './icon';
import { Text } from './text';

export function ErrorText({ children, className = '' }: { children: string; className?: string }) {
  useAnnouncement(children);

  return (
    <View role="alert" className={`flex-row items-center gap-2 ${className}`}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="small" color="danger" className="min-w-0 shrink">
        {children}
      </Text>
    </View>
  );
}
