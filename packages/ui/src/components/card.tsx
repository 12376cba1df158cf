import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps & { className?: string }) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-divider bg-card ${className}`}
      {...props}
    />
  );
}
