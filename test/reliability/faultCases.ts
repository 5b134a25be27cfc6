import { createAppStore } from '../../src/store/createAppStore';
import { submitPickerResult } from '../launchStore';

export const INITIAL_STATE = {
  balance: 15,
  light: 0,
  entryCount: 1,
  shieldedIds: ['glimpse'],
  tier: 'free',
  reminderHour: null,
  isRevoked: false,
  lastShownForm: 1,
  claimableMinutes: 10,
  shieldLocaleTag: 'en-US',
  spokenCuesEnabled: true,
  hasAcceptedDisclaimer: true,
  hasAcceptedWorkoutDisclaimer: true,
};
const UNLOCKED = { balance: 10, entryCount: 2, shieldedIds: [] };
const ONE_PUSHUP = { balance: 16, light: 1, entryCount: 2 };
const REVOKED = { isRevoked: true, shieldedIds: [] };
const FRESH_DATA = {
  balance: 0,
  entryCount: 0,
  shieldedIds: [],
  hasAcceptedDisclaimer: false,
  hasAcceptedWorkoutDisclaimer: false,
};
const TWO_ITEM_IDS = ['glimpse', 'chirp'];
const PRO_WITH_TWO_ITEMS = { tier: 'pro', shieldedIds: TWO_ITEM_IDS };

const enableReminder = ({ actions }) => actions.setReminderEnabled(true);
const spendFiveMinutes = ({ actions }) => actions.spendMinutes(5);
const recordPushup = ({ actions }) => actions.recordRep('pushup', 'full');

/**
 * After a fault and a restart, the state is `INITIAL_STATE` with all of `before` or all of `after`.
 * An action with two commit points can also leave `intermediate`.
 */
export const FAULT_CASES = [
  { name: 'spending', runAction: spendFiveMinutes, after: UNLOCKED },
  {
    name: 'extending a window',
    prepareState: spendFiveMinutes,
    runAction: spendFiveMinutes,
    waitMinutes: 6,
    before: { balance: 10, entryCount: 2 },
    after: { balance: 5, entryCount: 3, shieldedIds: [] },
  },
  {
    name: 'relocking',
    prepareState: spendFiveMinutes,
    runAction: ({ actions }) => actions.relockApps(),
    before: UNLOCKED,
    after: { entryCount: 3 },
  },
  {
    name: 'importing a Shield spend',
    prepareState: ({ device }) => device.screenTime.pressShieldButton('secondary'),
    runAction: ({ actions }) => actions.refreshApp(),
    before: UNLOCKED,
    after: UNLOCKED,
  },
  {
    name: 'recording a rep',
    runAction: recordPushup,
    after: ONE_PUSHUP,
  },
  {
    name: 'crediting an interrupted workout at launch',
    prepareState: recordPushup,
    runAction: ({ device }) => createAppStore(device).actions.refreshApp(),
    before: ONE_PUSHUP,
    after: ONE_PUSHUP,
  },
  {
    name: 'finishing a workout',
    prepareState: recordPushup,
    runAction: ({ actions }) => actions.finishWorkout(),
    before: ONE_PUSHUP,
    after: ONE_PUSHUP,
  },
  {
    name: 'recording steps',
    setup: { stepsPermission: 'notDetermined' },
    runAction: ({ actions }) => actions.requestStepsPermission(),
    before: { claimableMinutes: 0 },
    after: {},
  },
  {
    name: 'marking an evolution as shown',
    setup: { light: 49 },
    prepareState: (app) => recordPushup(app).then(app.actions.finishWorkout),
    runAction: ({ actions }) => actions.markEvolutionShown(2),
    before: { balance: 16, light: 50, entryCount: 2 },
    after: { balance: 16, light: 50, entryCount: 2, lastShownForm: 2 },
  },
  {
    name: 'claiming steps',
    runAction: ({ actions }) => actions.claimSteps(),
    after: { balance: 25, light: 10, entryCount: 2, claimableMinutes: 0 },
  },
  {
    name: 'completing a Daily Reset',
    runAction: async ({ actions }) => actions.recordResetProgress(await actions.startReset(), 9),
    after: { balance: 20, light: 10, entryCount: 2 },
  },
  {
    name: 'changing the selection',
    runAction: (app) => submitPickerResult(app, ['chirp']),
    after: { shieldedIds: ['chirp'] },
  },
  {
    name: 'clearing the selection',
    runAction: ({ actions }) => actions.clearSelection(),
    after: { shieldedIds: [] },
  },
  {
    name: 'clearing the selection during a window',
    prepareState: spendFiveMinutes,
    runAction: ({ actions }) => actions.clearSelection(),
    before: UNLOCKED,
    intermediate: { entryCount: 3 },
    after: { entryCount: 3, shieldedIds: [] },
  },
  {
    name: 'detecting a lost authorization',
    prepareState: ({ device }) => device.screenTime.revokeAuthorization(),
    runAction: ({ actions }) => actions.verifyAuthorization(),
    before: REVOKED,
    after: REVOKED,
  },
  {
    name: 'keeping an item after a lapse',
    setup: { lockedItemIds: TWO_ITEM_IDS },
    runAction: ({ actions }) => actions.keepItem(1),
    after: { shieldedIds: ['chirp'] },
  },
  {
    name: 'buying Pro after a lapse',
    setup: { lockedItemIds: TWO_ITEM_IDS },
    runAction: ({ actions }) => actions.buyPlan('monthly'),
    after: PRO_WITH_TWO_ITEMS,
  },
  {
    name: 'redeeming a code',
    runAction: ({ actions }) => actions.redeemCode('SPRING27'),
    after: { tier: 'pro' },
  },
  {
    name: 'restoring a purchase',
    prepareState: ({ device }) => device.billing.setPurchase('lifetime'),
    runAction: ({ actions }) => actions.restorePurchases(),
    before: { tier: 'pro' },
    after: { tier: 'pro' },
  },
  {
    name: 'applying a refunded purchase',
    setup: { plan: 'monthly', lockedItemIds: TWO_ITEM_IDS },
    prepareState: ({ device }) => device.billing.setPurchase(null),
    runAction: ({ actions }) => actions.refreshEntitlement(),
    after: {},
  },
  { name: 'enabling the reminder', runAction: enableReminder, after: { reminderHour: 8 } },
  {
    name: 'changing the reminder time',
    prepareState: enableReminder,
    runAction: ({ actions }) => actions.setReminderTime({ hour: 6, minute: 0 }),
    before: { reminderHour: 8 },
    after: { reminderHour: 6 },
  },
  {
    name: 'changing the language',
    runAction: ({ actions }) => actions.setLanguage('es'),
    after: { shieldLocaleTag: 'es' },
  },
  {
    name: 'muting spoken cues',
    runAction: ({ actions }) => actions.setSpokenCuesEnabled(false),
    after: { spokenCuesEnabled: false },
  },
  {
    name: 'accepting the disclaimer',
    setup: { storedData: 'empty' },
    runAction: ({ actions }) => actions.acceptDisclaimer(),
    before: FRESH_DATA,
    after: { ...FRESH_DATA, hasAcceptedDisclaimer: true },
  },
  {
    name: 'accepting the workout disclaimer',
    setup: { hasAcceptedWorkoutDisclaimer: false },
    runAction: ({ actions }) => actions.acceptWorkoutDisclaimer(),
    before: { hasAcceptedWorkoutDisclaimer: false },
    after: {},
  },
  {
    name: 'archiving',
    async prepareState({ actions, device }) {
      for (let index = 0; index < 110; index++) {
        await actions.recordRep('pushup', 'partial');
        await actions.finishWorkout();
      }
      device.clock.setTime(new Date('2027-03-01T10:00:00Z'));
    },
    runAction: ({ actions }) => actions.archiveHistory(),
    before: { balance: 70, entryCount: 111 },
    after: { balance: 70, entryCount: 111 },
  },
];
