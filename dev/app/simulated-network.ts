import type { PlatformPorts, UpdateSocket } from '@regnal/core';
import axios, { AxiosError } from 'axios';

import type { FakeDevice } from '../fakes/fake-device';

const ABNORMAL_CLOSURE_CODE = 1006;

function createFailedSocket(): UpdateSocket {
  return {
    send: () => undefined,
    close: () => undefined,
    addEventListener(type: string, listener: (event: object) => void) {
      if (type === 'close') setTimeout(() => listener({ code: ABNORMAL_CLOSURE_CODE }));
    },
  };
}

/** Uses the real network while `device` is online, and fails as a disconnected one otherwise. */
export function createSimulatedNetwork(
  device: FakeDevice,
): Pick<PlatformPorts, 'httpAdapter' | 'openSocket'> {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  return {
    httpAdapter: (config) =>
      device.isOnline
        ? sendRequest(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    openSocket(url) {
      if (!device.isOnline) return createFailedSocket();
      const socket = new WebSocket(url);
      const unsubscribe = device.subscribeToConnectivity(() => socket.close());
      socket.addEventListener('close', unsubscribe);
      return socket;
    },
  };
}
