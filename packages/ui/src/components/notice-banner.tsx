import { View } from 'react-native';

import { useHasLargeText } from '../hooks/use-has-large-text';
import type { ColorName } from '../tokens';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const TONE_COLORS = {
  neutral: 'mutedForeground',
  accent: 'accent',
  danger: 'danger',
  success: 'success',
} as const satisfies Record<string, ColorName>;

export interface NoticeBannerProps {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONE_COLORS;
  action?: { label: string; onPress(): void };
  className?: string;
}

export function NoticeBanner({
  icon,
  message,
  tone = 'neutral',
  action,
  className = '',
}: NoticeBannerProps) {
  const hasLargeText = useHasLargeText();

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`min-h-touch-target rounded-md border border-glass bg-overlay px-3.5 ${hasLargeText ? '' : 'flex-row items-center gap-2.5'} ${className}`}
    >
      {!hasLargeText && <Icon name={icon} size={16} color={TONE_COLORS[tone]} />}
      <Text variant="small" className={`py-2.5 ${hasLargeText ? '' : 'flex-1'}`}>
        {message}
      </Text>
      {action && (
        <Pressable
          label={action.label}
          className={`min-h-touch-target min-w-touch-target rounded-sm ${hasLargeText ? 'pb-2.5' : 'items-end justify-center'}`}
          onPress={action.onPress}
        >
          <Text variant="smallStrong" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
