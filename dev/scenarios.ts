import { FRESH_INSTALL, type DeviceSetup } from './deviceSetup';
import { ALL_LIMITS } from './sampleLimits';

export const SCENARIOS: Record<string, Partial<DeviceSetup>> = {
  'Fresh install': FRESH_INSTALL,
  'Locked, no minutes': {},
  'Minutes to spend': { balanceMinutes: 23.5, light: 742, todayStepCount: 2_400 },
  'About to hatch': { light: 48, todayStepCount: 1_200 },
  'About to finish a constellation': { light: 2_195, creatureName: 'Pip', todayStepCount: 1_200 },
  'Pro, three months in': {
    plan: 'yearly',
    lockedItemIds: ['social', 'tiles', 'news-site'],
    historyDayCount: 90,
  },
  'With limits': { balanceMinutes: 142, light: 742, limitRules: ALL_LIMITS },
  'Pro lapsed': {
    lockedItemIds: ['chirp', 'glimpse', 'games'],
    balanceMinutes: 12,
    light: 1_300,
    hasCompletedReset: true,
  },
  'Unreadable data': { storedData: 'invalid' },
};
