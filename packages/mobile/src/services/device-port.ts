import NetInfo from '@react-native-community/netinfo';
import type { DevicePort } from '@regnal/core';
import { AppState } from 'react-native';

function ignoreRepeats(
  listener: (value: boolean) => void,
  initialValue: boolean,
): (value: boolean) => void {
  let lastValue = initialValue;
  return (value: boolean): void => {
    if (value === lastValue) return;
    lastValue = value;
    listener(value);
  };
}

export function createDevicePort(): DevicePort {
  // By default NetInfo polls a third-party URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity(listener) {
      const reportIsOnline = ignoreRepeats(listener, true);
      return NetInfo.addEventListener(({ isConnected }) => reportIsOnline(isConnected !== false));
    },
    subscribeToForeground(listener) {
      const reportIsForeground = ignoreRepeats(listener, AppState.currentState !== 'background');
      // `inactive` (Control Center, a system prompt) is neither: the app is still on screen.
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') reportIsForeground(true);
        if (status === 'background') reportIsForeground(false);
      });
      return () => subscription.remove();
    },
  };
}
