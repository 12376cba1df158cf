import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../hooks/use-has-large-text';
import { useIsShort } from '../hooks/use-is-short';
import type { ColorName } from '../tokens';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

interface StatusViewProps {
  /** Omit it to show a spinner. */
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** 1 where the title is the screen's only heading. */
  headingLevel?: 1 | 2;
  /** The next step, usually buttons. */
  children?: ReactNode;
}

/** A loading, empty, error or locked state, centered in the free space. */
export function StatusView({
  icon,
  iconColor = 'accent',
  title,
  message,
  headingLevel = 2,
  children,
}: StatusViewProps) {
  const isShort = useIsShort();
  const hasLargeText = useHasLargeText();
  const isIconHidden = isShort && hasLargeText && icon !== undefined;

  return (
    <View className="w-full max-w-form grow items-center justify-center gap-2 self-center py-6">
      {!isIconHidden && (
        <View className="mb-2.5 size-22 items-center justify-center rounded-full border border-divider bg-card">
          {icon ? <Icon name={icon} size={32} color={iconColor} /> : <Spinner size="large" />}
        </View>
      )}
      <Text
        role="heading"
        aria-level={headingLevel}
        variant="heading"
        className="w-full text-center"
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="mutedForeground" className="w-full max-w-80 text-center">
          {message}
        </Text>
      )}
      {children ? <View className="mt-4 w-full max-w-80 gap-2.5">{children}</View> : null}
    </View>
  );
}
