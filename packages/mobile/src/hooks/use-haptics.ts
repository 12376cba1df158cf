import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useCallback } from 'react';

import { useServices } from './use-services';

const HAPTICS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function useHaptics(): (name: keyof typeof HAPTICS) => void {
  const services = useServices();
  return useCallback(
    (name) => {
      if (services.clientType === 'phone') HAPTICS[name]().catch(services.logError);
    },
    [services],
  );
}
