import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDevicePort } from './device-port';

it('turns off the reachability probe', () => {
  createDevicePort();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports only changes of connectivity, and counts an unknown state as online', () => {
  const listener = jest.fn();
  createDevicePort().subscribeToConnectivity(listener);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  [null, true, false, false, true].forEach((isConnected) => reportState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not count a system prompt as leaving the foreground', () => {
  const listener = jest.fn();
  createDevicePort().subscribeToForeground(listener);
  const [, reportStatus] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(reportStatus);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
