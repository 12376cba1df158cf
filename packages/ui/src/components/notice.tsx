import { View } from 'react-native';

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
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`min-h-touch-target flex-row items-center gap-2.5 rounded-md border border-glass bg-overlay px-3.5 ${className}`}
    >
      <Icon name={icon} size={16} color={TONE_COLORS[tone]} />
      <Text variant="small" className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Pressable
          label={action.label}
          className="min-h-touch-target min-w-touch-target items-end justify-center rounded-sm"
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

export function ErrorText({ children, className = '' }: { children: string; className?: string }) {
  return (
    <View role="alert" className={`flex-row items-center gap-2 ${className}`}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="small" color="danger" className="shrink">
        {children}
      </Text>
    </View>
  );
}
