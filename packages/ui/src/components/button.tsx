import { useHasLargeText } from '../hooks/use-has-large-text';
import type { ColorName } from '../tokens';
import { Icon, type IconName } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'background' },
  accent: { className: 'bg-accent', color: 'background' },
  danger: { className: 'bg-danger', color: 'background' },
  secondary: { className: 'border border-glass bg-glass', color: 'foreground' },
  text: { className: '', color: 'foreground' },
  dangerText: { className: '', color: 'danger' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'disabled'> {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  iconColor?: ColorName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  iconColor,
  isDisabled = false,
  isLoading = false,
  className = '',
  ...props
}: ButtonProps) {
  const hasLargeText = useHasLargeText();
  const isFilled = VARIANTS[variant].className !== '';
  const fillClassName = isDisabled && isFilled ? 'bg-overlay' : VARIANTS[variant].className;
  const sizeClassName = size === 'small' ? 'min-h-touch-target px-4' : 'min-h-button px-6';
  const color = isDisabled ? 'mutedForeground' : VARIANTS[variant].color;

  return (
    <Pressable
      label={label}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${sizeClassName} ${fillClassName} ${className}`}
      {...props}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && !hasLargeText && (
        <Icon name={icon} size={18} color={iconColor ?? color} />
      )}
      <Text
        variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
