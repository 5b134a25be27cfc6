import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';
import { FRESH_INSTALL } from './deviceSetup';
import { simulator } from './simulator';

// The browser tests load their setups through this global.
Object.assign(globalThis, { simulator });

void simulator.loadSetup(FRESH_INSTALL);
registerRootComponent(DevApp);
