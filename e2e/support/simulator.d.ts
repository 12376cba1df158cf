import type { DeviceSimulator } from '@regnal/dev/app/device-simulator';

declare global {
  interface Window {
    simulator: DeviceSimulator;
  }
}
