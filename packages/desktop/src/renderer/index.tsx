import { registerRootComponent } from 'expo';

import { BRIDGE_KEY, type CompanionBridge } from '../shared/companion-bridge';
import { CompanionApp } from './app';

declare const window: Record<typeof BRIDGE_KEY, CompanionBridge>;

registerRootComponent(() => <CompanionApp bridge={window[BRIDGE_KEY]} />);
