import type { DevicePort, Unsubscribe } from '@regnal/core';

import { ListenerSet } from './listener-set';

export class FakeDevice implements DevicePort {
  isOnline = true;
  isForeground = true;
  private readonly connectivityListeners = new ListenerSet<boolean>();
  private readonly foregroundListeners = new ListenerSet<boolean>();

  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
    if (!this.isOnline) listener(false);
    return this.connectivityListeners.subscribe(listener);
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundListeners.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.connectivityListeners.emit(isOnline);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.foregroundListeners.emit(isForeground);
  }
}
