import { type ColorName, sizes } from '../tokens';
import { Icon, type IconName } from './icon';
import { Pressable, type PressableProps } from './pressable';

const FILL_CLASS_NAMES = { plain: '', filled: 'bg-glass', primary: 'bg-primary' };

export interface IconButtonProps extends Omit<PressableProps, 'children' | 'disabled'> {
  icon: IconName;
  variant?: keyof typeof FILL_CLASS_NAMES;
  color?: ColorName;
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = variant === 'primary' ? 'background' : 'foreground',
  size = sizes.touchTarget,
  iconSize = 20,
  isDisabled = false,
  className = '',
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      disabled={isDisabled}
      className={`items-center justify-center rounded-full ${FILL_CLASS_NAMES[variant]} ${isDisabled ? 'opacity-40' : ''} ${className}`}
      style={{ width: size, height: size }}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
