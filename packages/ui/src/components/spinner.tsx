import { ActivityIndicator } from 'react-native';

import { type ColorName, colors } from '../tokens';

interface SpinnerProps {
  /** Omit it where adjacent text already says what is loading. */
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'accent', size = 'small' }: SpinnerProps) {
  return (
    <ActivityIndicator aria-label={label} aria-hidden={!label} color={colors[color]} size={size} />
  );
}
